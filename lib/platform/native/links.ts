import * as Linking from "expo-linking";
import { Share } from "react-native";
import type { LinksAdapter } from "@/lib/platform/links";

export const nativeLinks: LinksAdapter = {
  // canOpenURL answers false for every scheme that the manifest does not declare; openURL rejects
  // only when no app handles it.
  openUrl: (url) => Linking.openURL(url).catch(() => false),

  openSettings: () => Linking.openSettings(),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
