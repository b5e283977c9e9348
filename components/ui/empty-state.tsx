import type { ComponentProps, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StatePicture } from "@/components/covers/state-picture";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useThemeColors } from "@/hooks/useThemeColors";
import { mergeClasses } from "@/lib/class-names";
import { Button, type ButtonProps } from "./button";
import { Text } from "./text";

// Below this height, a full-size picture pushes the action off the screen.
const SHORT_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  picture: ComponentProps<typeof StatePicture>["name"];
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, action, children }: EmptyStateProps) {
  const colors = useThemeColors();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { isSingleColumn } = useLayoutSize();
  return (
    <View
      className={mergeClasses(
        "grow items-center justify-center gap-2 py-6",
        isSingleColumn ? "px-2" : "px-6",
      )}
    >
      <StatePicture
        name={picture}
        color={colors.primary}
        softColor={colors.soft}
        scale={isShortWindow || isSingleColumn ? 0.6 : 1}
      />
      <Text role="heading" variant="section" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="max-w-80 text-center text-muted-foreground">{message}</Text>
      {action && <Button layoutClassName="mt-3 min-w-44" {...action} />}
      {children}
    </View>
  );
}
