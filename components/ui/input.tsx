import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useLanguage } from "@/hooks/useLanguage";
import { useResolvedColorScheme, useThemeColors } from "@/hooks/useThemeColors";
import { getFontStyle } from "@/lib/i18n/typography";
import { IsInSheetContext } from "./sheet";

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 12,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});

/** The unframed input inside TextField and SearchField. */
export function Input({ style, ...props }: TextInputProps) {
  const colors = useThemeColors();
  const fontStyle = getFontStyle(useLanguage(), "regular");
  // A sheet moves above the keyboard only for the library's own input.
  const InputComponent = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <InputComponent
      keyboardAppearance={useResolvedColorScheme()}
      placeholderTextColor={colors.mutedForeground}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[styles.input, fontStyle, { color: colors.foreground }, style]}
      {...props}
    />
  );
}
