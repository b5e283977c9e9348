import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes a screen reader say `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
