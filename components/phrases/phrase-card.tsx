import { useRouter } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Maximize from "lucide-react-native/icons/maximize";
import Mic from "lucide-react-native/icons/mic";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { TouchableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useSheet } from "@/hooks/useSheet";
import type { Phrase } from "@/lib/learning/content";
import { useProgressStore } from "@/stores/progress";
import { FavoriteButton } from "./favorite-button";
import { PhraseText } from "./phrase-text";
import { ShowPhraseCard } from "./show-phrase-card";

interface PhraseCardProps {
  phrase: Phrase;
  /** The set that Next steps through after the card is opened. */
  setId?: string;
}

export function PhraseCard({ phrase, setId = phrase.situationId }: PhraseCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const fullScreenCard = useSheet();
  const record = useProgressStore((state) => state.progress[phrase.id]);
  return (
    <View>
      <TouchableCard
        className="gap-3 py-3.5"
        onPress={() => router.push(`/phrases/${setId}/${phrase.id}`)}
      >
        <PhraseText item={phrase} className="pr-12" />
        <View className="flex-row items-center gap-1.5 pr-24">
          <Icon icon={record?.completed ? CircleCheck : Mic} color="primary" size={16} />
          <Text variant="caption" weight="semibold" className="shrink text-primary">
            {record?.bestScore
              ? t("phrases.score.best", { score: record.bestScore })
              : t("phrases.sayIt")}
          </Text>
        </View>
      </TouchableCard>
      {/* Siblings of the card, because a screen reader cannot reach a button inside a button. */}
      <PlayButton item={phrase} layoutClassName="absolute right-3 top-3" />
      <View className="absolute bottom-0.5 right-3 flex-row">
        <IconButton
          icon={Maximize}
          iconSize={20}
          color="mutedForeground"
          label={t("phrases.showLabel", { text: phrase.ko })}
          onPress={fullScreenCard.open}
        />
        <FavoriteButton phrase={phrase} />
      </View>
      <ShowPhraseCard phrase={phrase} {...fullScreenCard.props} />
    </View>
  );
}
