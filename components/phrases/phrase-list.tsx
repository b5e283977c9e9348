import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { VoiceLabel } from "@/components/audio/voice-label";
import { Text } from "@/components/ui/text";
import type { Phrase } from "@/lib/learning/content";
import { PhraseCard } from "./phrase-card";
import { RomanizationSwitch } from "./romanization";

const BOTTOM_PADDING = 16;

interface PhraseListProps {
  phrases: Phrase[];
  setId?: string;
  header?: ReactNode;
}

export function PhraseList({ phrases, setId, header }: PhraseListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [firstPhrase] = phrases;
  return (
    <FlashList
      data={phrases}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="px-4 pb-2.5">
          <PhraseCard phrase={item} setId={setId} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-2 px-4 pb-2.5">
          {header}
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <View className="shrink">
              <Text aria-live="polite" variant="label">
                {t("phrases.count", { count: phrases.length })}
              </Text>
              {firstPhrase && <VoiceLabel item={firstPhrase} />}
            </View>
            <RomanizationSwitch />
          </View>
        </View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
    />
  );
}
