import { Linking, Share } from "react-native";
import { nativeLinks } from "@/lib/platform/native/links";

test("openUrl passes the URL to the system", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);

  expect(await nativeLinks.openUrl("nmap://route/public")).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith("nmap://route/public");
});

test("openUrl resolves to false when no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found"));
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  expect(await nativeLinks.openUrl("nmap://route/public")).toBe(false);
});

test("a declined confirmation does not count as a missing app", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("Unable to open URL"));
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);

  expect(await nativeLinks.openUrl("tel:1330")).toBe(true);
});

test("openUrl resolves to false when iOS refuses to query the scheme", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("Unable to open URL"));
  jest.mocked(Linking.canOpenURL).mockRejectedValue(new Error("Undeclared scheme"));

  expect(await nativeLinks.openUrl("other://page")).toBe(false);
});

test("openSettings opens the app's settings page", async () => {
  await nativeLinks.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("shareText passes the text as the message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await nativeLinks.shareText("Day 1");

  expect(share).toHaveBeenCalledWith({ message: "Day 1" });
});
