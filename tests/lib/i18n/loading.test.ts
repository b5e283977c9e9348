import { i18n, initializeI18n } from "@/lib/i18n";

const mockParseEnglish = jest.fn();

jest.mock("@/locales/en/common.json", () => {
  mockParseEnglish();
  return jest.requireActual("@/locales/en/common.json");
});

test("starting in Korean does not parse English", () => {
  initializeI18n("ko");

  expect(i18n.t("common.tabs.home")).toBe("홈");
  expect(mockParseEnglish).not.toHaveBeenCalled();
});
