import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Input } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { CODE_LENGTH, parseCode } from "@/lib/account/credentials";
import { mergeClasses } from "@/lib/class-names";

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_value, index) => index);

const styles = StyleSheet.create({
  // iOS sends no touches to a view with an opacity below 0.01, and so would offer no Paste menu.
  overlay: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    color: "transparent",
  },
});

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One input lies over the digit boxes, so typing, paste and autofill work as in any text field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            className={mergeClasses(
              "min-h-14 flex-1 items-center justify-center rounded-button border-2 border-border bg-muted",
              isFocused && index === code.length && "border-primary",
              hasError && "border-danger",
            )}
          >
            <Text size={24} weight="semibold" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        autoFocus
        caretHidden
        aria-label={t("account.signIn.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        style={styles.overlay}
        value={code}
        onChangeText={(text) => onChange(parseCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
