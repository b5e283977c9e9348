import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { IconButton } from "./icon-button";
import { Screen } from "./screen";
import { ScreenScroll } from "./screen-scroll";
import { ThemeScope } from "./theme-scope";

/** The horizontal padding of the content, on both sides together. */
export const FULL_SCREEN_INSET = 40;

interface FullScreenCardProps {
  isOpen: boolean;
  onClose: () => void;
  /** The name that a screen reader announces. */
  label: string;
  /** Both surfaces are light in every theme; the content sets its text to black. */
  surface?: "taxi" | "white";
  children: ReactNode;
}

function CardContent({
  onClose,
  surface,
  children,
}: Omit<FullScreenCardProps, "isOpen" | "label">) {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Screen className={surface === "taxi" ? "bg-taxi" : "bg-white"}>
      <StatusBar style="dark" />
      <View className="items-end px-2 pt-2">
        <IconButton
          icon={X}
          iconSize={26}
          color="black"
          label={t("common.close")}
          onPress={onClose}
        />
      </View>
      <ScreenScroll className="justify-center px-5 pb-12 pt-0">{children}</ScreenScroll>
    </Screen>
  );
}

/** Covers the screen with something to show another person, and keeps the display awake. */
export function FullScreenCard({ isOpen, label, ...props }: FullScreenCardProps) {
  if (!isOpen) return null;
  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SafeAreaProvider>
        <ThemeScope className="flex-1">
          <CardContent {...props} />
        </ThemeScope>
      </SafeAreaProvider>
    </Modal>
  );
}
