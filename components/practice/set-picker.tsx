import { useRouter } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getSetIcon } from "@/components/phrases/set-icons";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useFavoritesSet, useSituationSets } from "@/hooks/usePhraseSets";
import { type ActivityId, getActivityPath, getExerciseId } from "@/lib/practice/activities";
import { findDialogue } from "@/lib/practice/role-play";
import { useProgressStore } from "@/stores/progress";

interface BestScoreProps {
  score: number;
}

function BestScore({ score }: BestScoreProps) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t("phrases.score.best", { score })}
      className="flex-row items-center gap-1 rounded-full bg-soft px-2.5 py-1"
    >
      <Icon icon={Trophy} color="primary" size={14} />
      <Text variant="caption" weight="semibold" className="text-primary">
        {score}
      </Text>
    </View>
  );
}

function useSetRows(activityId: ActivityId): { id: string; title: string; subtitle: string }[] {
  const { t } = useTranslation();
  const { dialogues } = useLearningContent();
  const getText = useContentText("dialogues");
  return [useFavoritesSet(), ...useSituationSets()].flatMap(({ id, title, phrases }) => {
    if (activityId !== "role-play")
      return { id, title, subtitle: t("phrases.count", { count: phrases.length }) };
    const dialogue = findDialogue(dialogues, id);
    return dialogue ? { id, title: getText(dialogue.id, "title"), subtitle: title } : [];
  });
}

interface SetPickerProps {
  activityId: ActivityId;
}

export function SetPicker({ activityId }: SetPickerProps) {
  const router = useRouter();
  const progress = useProgressStore((state) => state.progress);
  const rows = useSetRows(activityId);
  return (
    <ListGroup>
      {rows.map(({ id, ...texts }) => {
        const record = progress[getExerciseId(activityId, id)];
        return (
          <ListRow
            key={id}
            icon={getSetIcon(id)}
            trailing={record && <BestScore score={record.bestScore} />}
            onPress={() => router.push(getActivityPath(activityId, id))}
            {...texts}
          />
        );
      })}
    </ListGroup>
  );
}
