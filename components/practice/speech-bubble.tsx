import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { PhraseText } from "@/components/phrases/phrase-text";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";
import type { SpokenItem } from "@/lib/learning/content";

const TAIL_RADIUS_POINTS = 4;

interface SpeechBubbleProps {
  item: SpokenItem;
  /** Omitted for the learner's own reply. */
  partnerName?: string;
  canPlay?: boolean;
}

export function SpeechBubble({ item, partnerName, canPlay = true }: SpeechBubbleProps) {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayoutSize();
  const isLearner = partnerName === undefined;
  return (
    <Card
      className={mergeClasses(
        "flex-row items-center gap-2 py-3 pr-3",
        isLearner && "border-soft bg-soft",
        !isSingleColumn && (isLearner ? "ml-6" : "mr-6"),
      )}
      style={{
        [isLearner ? "borderBottomRightRadius" : "borderBottomLeftRadius"]: TAIL_RADIUS_POINTS,
      }}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption" weight="semibold" className="text-primary">
          {partnerName ?? t("practice.rolePlay.you")}
        </Text>
        <PhraseText item={item} textDomain={isLearner ? "phrases" : "dialogues"} />
      </View>
      <View className="w-11">
        {canPlay && <PlayButton item={item} variant={isLearner ? "card" : "soft"} />}
      </View>
    </Card>
  );
}
