import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useThemeColors } from "@/hooks/useThemeColors";
import { registerOpenSheet } from "@/stores/open-sheets";
import { dismissToast } from "@/stores/toast";
import { SheetLayout, type SheetLayoutProps } from "./sheet-layout";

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

interface SheetProps extends SheetLayoutProps {
  isOpen: boolean;
}

/** A bottom sheet that fits its content, which scrolls when it is taller than the screen. */
export function Sheet({ isOpen, onClose, ...layoutProps }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [isExpanded, setIsExpanded] = useState(false);
  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen && isExpanded) return registerOpenSheet();
  }, [isOpen, isExpanded]);

  useEffect(() => {
    // Dismissing a modal that is not presented prevents it from opening again.
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      // An earlier toast would cover the sheet's controls.
      dismissToast();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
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
      <IsInSheetContext value={true}>
        <SheetLayout onClose={onClose} {...layoutProps} />
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
