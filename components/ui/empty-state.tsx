import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { StatePicture } from "@/components/covers/state-picture";
import { useThemeColors } from "@/hooks/useThemeColors";
import { Button, type ButtonProps } from "./button";
import { Text } from "./text";

interface EmptyStateProps {
  picture: ComponentProps<typeof StatePicture>["name"];
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, action, children }: EmptyStateProps) {
  const colors = useThemeColors();
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-6">
      <StatePicture name={picture} color={colors.primary} softColor={colors.soft} />
      <Text role="heading" variant="section" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="max-w-80 text-center text-muted-foreground">{message}</Text>
      {action && <Button layoutClassName="mt-3 min-w-44" {...action} />}
      {children}
    </View>
  );
}
