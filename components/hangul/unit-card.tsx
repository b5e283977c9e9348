import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { useLearningContent } from "@/hooks/useLearningContent";
import type { LessonUnit } from "@/lib/learning/content";
import { countCompleted } from "@/lib/learning/progress";
import { useProgressStore } from "@/stores/progress";
import { LetterGrid } from "./letter-grid";

interface UnitCardProps {
  unit: LessonUnit;
}

export function UnitCard({ unit }: UnitCardProps) {
  const getText = useContentText("lessons");
  const { lettersById } = useLearningContent();
  const letters = unit.letterIds.flatMap((id) => lettersById.get(id) ?? []);
  const completedCount = useProgressStore(({ progress }) => countCompleted(progress, letters));
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="header" className="shrink">
          {getText(`unit-${unit.id}`, "title")}
        </Text>
        <Text variant="caption" weight="semibold" className="text-primary">
          {`${completedCount}/${letters.length}`}
        </Text>
      </View>
      <Text variant="caption" className="mb-2 text-muted-foreground">
        {getText(`unit-${unit.id}`, "summary")}
      </Text>
      <LetterGrid letters={letters} />
    </Card>
  );
}
