import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input } from "./input";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The placeholder, and the name that a screen reader announces. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-button bg-muted pl-3.5 pr-1">
      <Icon icon={Search} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.3}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
      />
      {value !== "" && (
        <IconButton icon={X} iconSize={18} label={t("common.clear")} onPress={() => onChange("")} />
      )}
    </View>
  );
}
