import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useLearningContent } from "@/hooks/useLearningContent";
import { countCompleted } from "@/lib/learning/progress";
import { useProgressStore } from "@/stores/progress";

interface CourseProgressProps {
  track: "letters" | "reading" | "phrases";
}

export function CourseProgress({ track }: CourseProgressProps) {
  const { t } = useTranslation();
  const { letters, readingLessons, wordGroups, phrases } = useLearningContent();
  const items = { letters, reading: [...readingLessons, ...wordGroups], phrases }[track];
  const completedCount = useProgressStore(({ progress }) => countCompleted(progress, items));
  const label = t(`learn.progress.tracks.${track}`);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="caption" weight="semibold" className="flex-1">
          {label}
        </Text>
        <Text
          variant="caption"
          className="text-muted-foreground"
        >{`${completedCount}/${items.length}`}</Text>
      </View>
      <ProgressBar fraction={completedCount / items.length} label={label} />
    </View>
  );
}

export function CourseProgressCard({ track }: CourseProgressProps) {
  return (
    <Card>
      <CourseProgress track={track} />
    </Card>
  );
}
