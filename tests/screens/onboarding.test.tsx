import { screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";
import { pressControl, renderApp } from "@/tests/support/render-app";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageTag: "en-US" }]) }));

const FRESH_INSTALL = { preferences: { hasOnboarded: false } };

test("a fresh install lists 13 languages, each in its own script", async () => {
  await renderApp(FRESH_INSTALL);

  expect(await screen.findAllByRole("radio")).toHaveLength(13);
  for (const name of Object.values(LANGUAGE_NAMES))
    expect(screen.getByText(name)).toBeOnTheScreen();
});

test("the device's language is suggested first", async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: "th-TH" }]);
  await renderApp(FRESH_INSTALL);

  const [firstOption] = await screen.findAllByRole("radio");

  expect(firstOption).toHaveTextContent("ไทยSuggested for this phone");
});

test("selecting a language translates the screen at once", async () => {
  await renderApp(FRESH_INSTALL);

  await pressControl("한국어", "radio");

  expect(screen.getByText("언어를 선택하세요")).toBeOnTheScreen();
});

test("continuing as a guest opens Home", async () => {
  await renderApp(FRESH_INSTALL);

  await pressControl("Continue as guest");

  expect(await screen.findByRole("button", { name: "Plan my day from now" })).toBeOnTheScreen();
});
