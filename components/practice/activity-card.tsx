import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableCard } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { ActivityId } from "@/lib/practice/activities";
import { ActivityPicture } from "./activity-picture";

interface ActivityCardProps {
  activityId: ActivityId;
}

export function ActivityCard({ activityId }: ActivityCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isSingleColumn } = useLayoutSize();
  return (
    <TouchableCard
      className="flex-row items-center gap-3.5 p-3"
      onPress={() => router.push(`/practice/${activityId}`)}
    >
      {!isSingleColumn && <ActivityPicture activityId={activityId} />}
      <View className="flex-1 gap-0.5">
        <Text variant="header">{t(`practice.activities.${activityId}.title`)}</Text>
        <Text variant="caption" className="text-muted-foreground">
          {t(`practice.activities.${activityId}.summary`)}
        </Text>
      </View>
    </TouchableCard>
  );
}
