import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableCard } from "@/components/ui/card";
import { IconBadge } from "@/components/ui/icon-badge";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { TileGrid } from "@/components/ui/tile-grid";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useSituationSets } from "@/hooks/usePhraseSets";
import { countCompleted } from "@/lib/learning/progress";
import type { PhraseSet } from "@/lib/phrases/phrase-sets";
import { useProgressStore } from "@/stores/progress";
import { getSetIcon } from "./set-icons";

interface SituationTileProps {
  set: PhraseSet;
}

function SituationTile({ set: { id, title, phrases } }: SituationTileProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const learnedCount = useProgressStore(({ progress }) => countCompleted(progress, phrases));
  const summary = t("phrases.learned", { learned: learnedCount, total: phrases.length });
  return (
    <TouchableCard
      aria-label={`${title}, ${summary}`}
      layoutClassName="grow"
      className="gap-2.5 p-3"
      onPress={() => router.push(`/phrases/${id}`)}
    >
      <View className="flex-row items-start justify-between">
        <IconBadge icon={getSetIcon(id)} />
        <Text variant="caption" className="text-muted-foreground">
          {`${learnedCount}/${phrases.length}`}
        </Text>
      </View>
      <Text variant="label" className="grow">
        {title}
      </Text>
      <View aria-hidden>
        <ProgressBar fraction={learnedCount / phrases.length} label={summary} />
      </View>
    </TouchableCard>
  );
}

export function SituationGrid() {
  const { isSingleColumn } = useLayoutSize();
  const sets = useSituationSets();
  return (
    <TileGrid columnCount={isSingleColumn ? 1 : 2}>
      {sets.map((set) => (
        <SituationTile key={set.id} set={set} />
      ))}
    </TileGrid>
  );
}
