import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { BottomBar } from "./bottom-bar";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";

// The heights with one line of text, which apply until the first measurement.
const INITIAL_HEADER_HEIGHT = 64;
const INITIAL_FOOTER_HEIGHT = 77;

export interface SheetLayoutProps {
  title: string;
  onClose: () => void;
  /** The main actions, in a bottom bar that stays visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The library sizes a sheet from its scroll content alone, so the header and the footer overlay the
 * scroll view, and the content is padded by their heights.
 */
export function SheetLayout({ title, onClose, footer, children }: SheetLayoutProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(INITIAL_FOOTER_HEIGHT + insets.bottom);
  // Above the keyboard, an overlay would cover the focused field, so the footer scrolls instead.
  const isFooterPinned = !useIsKeyboardVisible();
  const bottomPadding = footer ? (isFooterPinned ? footerHeight : 0) : insets.bottom;

  return (
    <ThemeScope
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="shrink grow overflow-hidden rounded-t-[24px]"
    >
      <View
        className="absolute inset-x-0 top-0 z-10 rounded-t-[24px] border-t border-border bg-card pb-2 pl-4 pr-2 pt-[7px]"
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <View className="h-1 w-10 self-center rounded-full bg-border" />
        <View className="flex-row items-center gap-2">
          <Text
            role="heading"
            variant="section"
            maxFontSizeMultiplier={1.3}
            className="flex-1 py-1"
          >
            {title}
          </Text>
          <IconButton
            icon={X}
            label={t("common.close")}
            color="mutedForeground"
            onPress={onClose}
          />
        </View>
      </View>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: headerHeight, paddingBottom: bottomPadding }}
      >
        <View className="gap-3 px-4 pb-5 pt-1">{children}</View>
        {footer && !isFooterPinned && <BottomBar>{footer}</BottomBar>}
      </BottomSheetScrollView>
      {footer && isFooterPinned && (
        <View
          className="absolute inset-x-0 bottom-0"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </View>
      )}
    </ThemeScope>
  );
}
