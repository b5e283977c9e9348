import { type TextInputProps, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { mergeClasses } from "@/lib/class-names";
import { Input } from "./input";
import { Text } from "./text";

interface FieldErrorProps {
  message?: string;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" className="text-danger">
      {message}
    </Text>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: TextFieldProps) {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="caption" weight="semibold">
        {label}
      </Text>
      <View
        className={mergeClasses(
          "flex-row rounded-button border bg-muted px-3.5",
          error ? "border-danger" : "border-border",
        )}
      >
        <Input aria-label={label} accessibilityHint={error} {...props} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
