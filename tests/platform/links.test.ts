import { Linking, Share } from "react-native";
import { nativeLinks } from "@/lib/platform/native/links";

test("openUrl passes the URL to the system", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);

  expect(await nativeLinks.openUrl("nmap://route/public")).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith("nmap://route/public");
});

test("openUrl resolves to false when no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found"));

  expect(await nativeLinks.openUrl("nmap://route/public")).toBe(false);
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
