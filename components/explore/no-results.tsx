import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";

const SUGGESTIONS = ["rainyDay", "nightView", "streetFood", "beaches"] as const;

interface NoResultsProps {
  /** Clears the filters and searches for `text`. */
  onRestart: (text: string) => void;
}

export function NoResults({ onRestart }: NoResultsProps) {
  const { t } = useTranslation();
  const suggestions = SUGGESTIONS.map((name) => t(`places.explore.suggestions.${name}`));
  return (
    <EmptyState
      picture="search"
      title={t("places.explore.emptyTitle")}
      message={t("places.explore.emptyMessage")}
    >
      <View className="mt-1 flex-row flex-wrap justify-center gap-x-2">
        {suggestions.map((text) => (
          <Chip key={text} label={text} onPress={() => onRestart(text)} />
        ))}
        <Chip isSelected label={t("places.explore.showAll")} onPress={() => onRestart("")} />
      </View>
    </EmptyState>
  );
}
