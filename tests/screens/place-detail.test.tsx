import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { defineRoute } from "@/dev/api/define-route";
import { MARKET, PALACE } from "@/dev/api/fixtures/places";
import { pressControl, renderApp, restartApp } from "@/tests/support/render-app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const PLACE_URL = "/places/gyeongbokgung";

async function renderPlace(overrides = {}) {
  const routes = [defineRoute("get", "/places/{place_id}", () => ({ ...PALACE, ...overrides }))];
  const app = await renderApp({ url: PLACE_URL, routes });
  await screen.findByText(PALACE.summary);
  return app;
}

test("confirmed, typical and unknown facts are worded differently", async () => {
  await renderPlace();

  for (const text of ["Good", "Usually accepted", "Check ahead"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("the week lists the closed day", async () => {
  await renderPlace();

  expect(screen.getByText("Tue, Mar 16")).toBeOnTheScreen();
  expect(screen.getByText("Closed")).toBeOnTheScreen();
});

test("a place that never closes has no list of days", async () => {
  await renderPlace({
    hoursKind: "always",
    week: PALACE.week.filter((day) => day.status === "open"),
  });

  expect(screen.queryByText("The week ahead")).toBeNull();
});

test("a place without sourced hours says so", async () => {
  await renderPlace({ certainty: { ...PALACE.certainty, hours: "unknown" } });

  expect(screen.getByText(/no source for the hours/)).toBeOnTheScreen();
});

test("a photo carries its credit and licence", async () => {
  await renderPlace();

  expect(screen.getByText("Photo: Fixture photographer · KOGL-3")).toBeOnTheScreen();
});

test("Korean text is marked as Korean for screen readers", async () => {
  await renderPlace();

  expect(screen.getByText(PALACE.addressKo)).toHaveProp("accessibilityLanguage", "ko");
});

test("the Korean name can be copied", async () => {
  await renderPlace();

  await pressControl("Copy the Korean name");

  expect(setStringAsync).toHaveBeenCalledWith("경복궁");
});

test("the Korean name is spoken in the device's voice", async () => {
  const { adapters } = await renderApp({
    url: PLACE_URL,
    arrange: ({ speech }) => speech.installKoreanVoice(),
  });

  await pressControl("Hear the Korean name");

  expect(adapters.speech.getPlays().at(-1)).toMatchObject({ source: { text: "경복궁" } });
});

test("a filming location links to its TV trip", async () => {
  const { getPathname } = await renderPlace();

  await pressControl("Sample drama");

  expect(getPathname()).toBe("/collections/sample-drama");
});

test("a nearby place's Korean name is marked as Korean", async () => {
  await renderPlace({ nearby: [{ ...MARKET, distanceMeters: 340 }] });

  expect(screen.getByText(MARKET.nameKo)).toHaveProp("accessibilityLanguage", "ko");
});

test("a nearby place opens", async () => {
  const { getPathname } = await renderPlace({ nearby: [{ ...MARKET, distanceMeters: 340 }] });

  await pressControl(/Sample Market/);

  expect(getPathname()).toBe("/places/sample-market");
});

test("a link to an unknown place shows the not-found screen", async () => {
  await renderApp({ url: "/places/no-such-place" });

  expect(await screen.findByText("We can’t find that")).toBeOnTheScreen();
});

test("Back from a deep link opens Home", async () => {
  const { getPathname } = await renderPlace();

  await pressControl("Back");

  expect(getPathname()).toBe("/");
});

test("a place opened before opens offline, named in the new language", async () => {
  const { adapters } = await renderPlace();

  await restartApp(adapters, { url: PLACE_URL, isOnline: false, preferences: { language: "fr" } });

  expect(await screen.findByRole("heading", { name: "Palais Gyeongbokgung" })).toBeOnTheScreen();
});
