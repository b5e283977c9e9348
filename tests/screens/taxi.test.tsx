import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { PALACE } from "@/dev/api/fixtures/places";
import { LANGUAGES } from "@/lib/i18n/languages";
import { enterText, pressControl, renderApp, restartApp } from "@/tests/support/render-app";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-clipboard", () => ({ getStringAsync: async () => "서울 중구\n예시로 1" }));

const PLACE_CARD_URL = "/taxi/new?placeId=gyeongbokgung";
const DRIVER_LINES = ["기사님, 여기로 가 주세요.", PALACE.nameKo, PALACE.dropOff, PALACE.addressKo];

async function expectDriverLines() {
  for (const line of DRIVER_LINES) expect(await screen.findByText(line)).toBeOnTheScreen();
}

test("acceptance check 3: a saved card opens after a restart in airplane mode", async () => {
  const { adapters } = await renderApp({ url: "/places/gyeongbokgung" });
  await pressControl("Taxi");
  await pressControl("Save");

  await restartApp(adapters, { url: "/taxi", isOnline: false });
  await pressControl(/Gyeongbokgung Palace/);

  await expectDriverLines();
});

test.each(LANGUAGES)("the driver's text is the same in %s", async (language) => {
  await renderApp({ url: PLACE_CARD_URL, preferences: { language } });

  await expectDriverLines();
});

test("an edited drop-off is shown the next time the place's card opens", async () => {
  const { adapters } = await renderApp({ url: PLACE_CARD_URL });
  await pressControl(/^Edit card/);
  await enterText("Drop-off point (optional)", "동쪽 주차장");
  await pressControl("Save card");

  await restartApp(adapters, { url: PLACE_CARD_URL });

  expect(await screen.findByText("동쪽 주차장")).toBeOnTheScreen();
});

test("a pinned card is one tap from Home", async () => {
  const { adapters } = await renderApp({ url: PLACE_CARD_URL });
  await pressControl(/^Pin as My stay/);
  await restartApp(adapters, { isOnline: false });

  await pressControl(/^My stay/);

  await expectDriverLines();
});

test("Undo restores a deleted card", async () => {
  const { adapters } = await renderApp({ url: PLACE_CARD_URL });
  await pressControl("Save");
  await pressControl("Delete");

  await pressControl("Undo");

  await restartApp(adapters, { url: "/taxi" });
  expect(await screen.findByText("Gyeongbokgung Palace")).toBeOnTheScreen();
});

test("a pasted address becomes a saved card offline", async () => {
  await renderApp({ url: "/taxi", isOnline: false });
  await pressControl("Add an address");

  await pressControl("Paste");
  await pressControl("Save card");

  expect(await screen.findByText("Saved. Opens without internet.")).toBeOnTheScreen();
  expect(screen.getByText("서울 중구 예시로 1")).toBeOnTheScreen();
});

describe("a pasted address", () => {
  async function pasteAddress() {
    await pressControl("Add an address");
    await pressControl("Paste");
  }

  test("becomes My stay when there is none", async () => {
    await renderApp({ url: "/taxi" });
    await pasteAddress();

    await pressControl("Save card");

    expect(await screen.findByText("Unpin My stay")).toBeOnTheScreen();
  });

  test("is not pinned when the option is cleared", async () => {
    await renderApp({ url: "/taxi" });
    await pasteAddress();

    await pressControl("Pin as My stay", "checkbox");
    await pressControl("Save card");

    expect(await screen.findByRole("button", { name: /^Pin as My stay/ })).toBeOnTheScreen();
  });

  test("does not replace My stay by default", async () => {
    const { adapters } = await renderApp({ url: PLACE_CARD_URL });
    await pressControl(/^Pin as My stay/);
    await restartApp(adapters, { url: "/taxi" });

    await pasteAddress();

    expect(screen.getByRole("checkbox", { name: "Pin as My stay" })).not.toBeChecked();
  });
});

test("a card without Hangul offers a call to the travel help line", async () => {
  const { adapters } = await renderApp({ url: "/taxi/new?addressKo=161%20Sajik-ro" });

  await pressControl(/^Call 1330/);

  expect(adapters.links.openedUrls).toEqual(["tel:1330"]);
});

test("offline, the list does not offer the place search", async () => {
  await renderApp({ url: "/taxi", isOnline: false });

  await screen.findByRole("button", { name: "Add an address" });

  expect(screen.queryByRole("button", { name: "Find a place" })).toBeNull();
});

test("the list opens the airport guide offline", async () => {
  await renderApp({ url: "/taxi", isOnline: false });

  await pressControl(/^From the airport/);

  expect(await screen.findByText("Landing late")).toBeOnTheScreen();
});

test("an address without Hangul gets a warning", async () => {
  await renderApp({ url: "/taxi" });
  await pressControl("Add an address");

  await enterText("Address in Korean", "161 Sajik-ro, Seoul");

  expect(screen.getByText(/isn’t in Korean/)).toBeOnTheScreen();
});

test("an empty form names what is missing", async () => {
  await renderApp({ url: "/taxi" });
  await pressControl("Add an address");

  await pressControl("Save card");

  expect(await screen.findByText("Enter an address or a name.")).toBeOnTheScreen();
});

test("full screen keeps the display awake", async () => {
  await renderApp({ url: PLACE_CARD_URL });
  useKeepAwake.mockClear();

  await pressControl("Full screen");

  expect(useKeepAwake).toHaveBeenCalled();
});

test("the device's Korean voice speaks the whole card", async () => {
  const { adapters } = await renderApp({
    url: PLACE_CARD_URL,
    arrange: ({ speech }) => speech.installKoreanVoice(),
  });

  await pressControl("Say it in Korean");

  expect(adapters.speech.getPlays()[0].source.text).toContain("광화문 앞에서 내려 주세요.");
});

test("without a Korean voice the bundled request plays", async () => {
  const { adapters } = await renderApp({ url: PLACE_CARD_URL });

  await pressControl("Say it in Korean");

  expect(adapters.audioPlayer.getPlays()[0].source.id).toBe("taxis-go-here");
});
