import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import type { Language } from "@/lib/i18n/languages";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface OptionContent {
  label: string;
  labelLanguage?: Language;
  caption?: string;
  captionLanguage?: Language;
  leading?: ReactNode;
}

interface OptionRowProps extends OptionContent {
  isSelected: boolean;
  onSelect: () => void;
}

export function OptionRow({
  label,
  labelLanguage,
  caption,
  captionLanguage,
  leading,
  isSelected,
  onSelect,
}: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      layoutClassName="grow"
      className={mergeClasses(
        "min-h-[52px] flex-row items-center gap-3 rounded-button border px-3.5 py-1.5",
        isSelected ? "border-primary bg-soft" : "border-border bg-card",
      )}
      onPress={onSelect}
    >
      {leading}
      <View className="flex-1">
        <Text variant="label" language={labelLanguage}>
          {label}
        </Text>
        {caption ? (
          <Text size={12} language={captionLanguage} className="text-muted-foreground">
            {caption}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon icon={Check} color="primary" size={18} />}
    </Touchable>
  );
}
