import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useThemeColors } from "@/hooks/useThemeColors";
import { registerOpenSheet } from "@/stores/open-sheets";
import { dismissToast } from "@/stores/toast";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";

// Clears the tallest status bar, and leaves a strip of backdrop to tap.
const TOP_INSET = 72;

export const IsInSheetContext = createContext(false);

// The library's backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityLabel={t("common.dismiss")}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const colors = useThemeColors();
  return (
    <View
      style={[
        style,
        {
          backgroundColor: colors.card,
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
          pointerEvents: "none",
        },
      ]}
    />
  );
}

/** Keeps VoiceOver in the sheet. A modal view hides only its siblings, here the screen behind. */
function VoiceOverContainer({ children }: { children?: ReactNode }) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, { pointerEvents: "box-none" }]}>
      {children}
    </View>
  );
}

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
}

/** A bottom sheet that fits its content and scrolls when that is taller than the screen. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [isExpanded, setIsExpanded] = useState(false);
  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (!isOpen || !isExpanded) return;
    // An earlier toast would cover the sheet's controls.
    dismissToast();
    return registerOpenSheet();
  }, [isOpen, isExpanded]);

  useEffect(() => {
    // Dismissing a modal that is not presented prevents it from opening again.
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleSnap(snapIndex: number): void {
    setIsExpanded(snapIndex >= 0);
    // The library ignores a dismissal that precedes the opening animation.
    if (snapIndex >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={TOP_INSET}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={Platform.OS === "ios" ? VoiceOverContainer : undefined}
      handleComponent={null}
      onChange={handleSnap}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <ThemeScope
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4 pb-5 pt-2"
        >
          <View className="h-1 w-10 self-center rounded-full bg-border" />
          <View className="-mr-2 -mt-2 flex-row items-center gap-2">
            <Text role="heading" variant="section" className="flex-1">
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t("common.close")}
              color="mutedForeground"
              onPress={onClose}
            />
          </View>
          <IsInSheetContext value={true}>{children}</IsInSheetContext>
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
