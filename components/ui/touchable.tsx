import type { ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { type HapticEffect, playHaptic } from "@/lib/haptics";

export interface TouchableProps extends Omit<PressableProps, "children" | "style" | "onPress"> {
  children: ReactNode;
  onPress: () => void;
  /** Positions the control in its parent. Must be constant: NativeWind remounts a Pressable whose classes change. */
  layoutClassName?: string;
  haptic?: HapticEffect;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});

/** The base of every control: a button role, press feedback and an optional haptic. */
export function Touchable({
  children,
  onPress,
  className,
  layoutClassName,
  haptic,
  disabled,
  ...props
}: TouchableProps) {
  // Yoga expands a content-sized parent of a growing child to all of the available height.
  const fillsPressable = /\b(grow|flex-1)\b/.test(layoutClassName ?? "");

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      className={layoutClassName}
      disabled={disabled}
      onPress={handlePress}
      {...props}
    >
      {({ pressed }) => (
        <View
          className={mergeClasses(fillsPressable && "grow", className)}
          style={[pressed && styles.pressed, disabled && styles.disabled]}
        >
          {children}
        </View>
      )}
    </Pressable>
  );
}
