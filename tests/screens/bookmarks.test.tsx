import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { defineRoute } from "@/dev/api/define-route";
import { PALACE } from "@/dev/api/fixtures/places";
import { addBookmark } from "@/stores/bookmarks";
import { updatePreferences } from "@/stores/preferences";
import { pressControl, renderApp, restartApp } from "@/tests/support/render-app";

const PLACE_URL = `/places/${PALACE.id}`;

async function renderBookmarks() {
  const app = await renderApp({ url: "/bookmarks", arrange: () => addBookmark(PALACE.id) });
  await screen.findByText(PALACE.name);
  return app;
}

test("a bookmark is listed after a restart in airplane mode", async () => {
  const { adapters } = await renderApp({ url: PLACE_URL });
  await pressControl("Bookmark this place");

  await restartApp(adapters, { url: "/bookmarks", isOnline: false });

  expect(await screen.findByText("Gyeongbokgung Palace")).toBeOnTheScreen();
});

test("Undo restores a removed bookmark", async () => {
  await renderApp({ url: PLACE_URL });
  await pressControl("Bookmark this place");
  await pressControl("Remove bookmark");

  await pressControl("Undo");

  expect(screen.getByRole("button", { name: "Remove bookmark" })).toBeOnTheScreen();
});

test("changing the language renames a bookmark without a connection", async () => {
  const { adapters } = await renderBookmarks();
  act(() => adapters.connectivity.setOnline(false));

  act(() => updatePreferences({ language: "fr" }));

  expect(await screen.findByText("Palais Gyeongbokgung")).toBeOnTheScreen();
});

test("pulling the list down reloads the bookmarks", async () => {
  const { adapters } = await renderBookmarks();
  const openState = { ...PALACE.openState, closesAt: "21:00" };
  adapters.http.overrideRoute(
    defineRoute("get", "/places/{place_id}", () => ({ ...PALACE, openState })),
  );

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("Open until 21:00")).toBeOnTheScreen();
});
