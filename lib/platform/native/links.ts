import * as Linking from "expo-linking";
import { Share } from "react-native";
import type { LinksAdapter } from "@/lib/platform/links";

export const nativeLinks: LinksAdapter = {
  // iOS also rejects when the user declines its confirmation. canOpenURL distinguishes that from a
  // missing app, for the schemes in LSApplicationQueriesSchemes.
  openUrl: (url) =>
    Linking.openURL(url)
      .catch(() => Linking.canOpenURL(url))
      .catch(() => false),

  openSettings: () => Linking.openSettings(),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
