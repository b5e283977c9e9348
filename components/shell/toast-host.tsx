import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInDown, FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useOpenSheetsStore } from "@/stores/open-sheets";
import { dismissToast, useToastStore } from "@/stores/toast";

const MESSAGE_DURATION_MS = 3_500;
const UNDO_DURATION_MS = 8_000;
// Clears a tab bar or a bottom bar.
const BOTTOM_OFFSET = 88;
const TOP_OFFSET = 8;

/** Shows the toast at the bottom, or at the top while a sheet or the keyboard is there. */
export function ToastHost() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hasOpenSheet = useOpenSheetsStore((state) => state.sheetCount > 0);
  const isAtTop = useIsKeyboardVisible() || hasOpenSheet;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  function handleUndo(): void {
    dismissToast();
    toast?.onUndo?.();
  }

  if (!toast) return null;
  return (
    <Animated.View
      key={isAtTop ? "top" : "bottom"}
      entering={isAtTop ? FadeInUp : FadeInDown}
      style={{
        position: "absolute",
        left: 16,
        right: 16,
        pointerEvents: toast.onUndo ? "auto" : "none",
        ...(isAtTop ? { top: insets.top + TOP_OFFSET } : { bottom: insets.bottom + BOTTOM_OFFSET }),
      }}
    >
      <View role="status" className="min-h-12 flex-row items-center rounded-button bg-inverse">
        <Text
          size={14}
          maxFontSizeMultiplier={1.5}
          className="flex-1 px-4 py-3 text-inverse-foreground"
        >
          {toast.message}
        </Text>
        {toast.onUndo && (
          <Touchable className="min-h-12 justify-center pr-4" onPress={handleUndo}>
            <Text
              variant="label"
              maxFontSizeMultiplier={1.5}
              className="text-inverse-foreground underline"
            >
              {t("common.undo")}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
