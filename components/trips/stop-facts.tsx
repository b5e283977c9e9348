import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { KoreanText, Text } from "@/components/ui/text";
import { useTextContext } from "@/hooks/useTextContext";
import type { TimedStop } from "@/lib/trips/timeline";
import { describeConflict, describeReason, describeVisit } from "@/lib/trips/wording";

interface StopFactsProps {
  timedStop: TimedStop;
}

export function StopConflictLabel({ timedStop }: StopFactsProps) {
  const { t } = useTranslation();
  const message = describeConflict(timedStop, t);
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={TriangleAlert} color="danger" size={14} />
      <Text variant="caption" weight="semibold" className="shrink text-danger">
        {message}
      </Text>
    </View>
  );
}

export function StopFacts({ timedStop }: StopFactsProps) {
  const context = useTextContext();
  const { place } = timedStop;
  const reason = describeReason(timedStop, context.t);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        {place.name !== place.nameKo && (
          <KoreanText variant="caption" className="shrink text-muted-foreground">
            {place.nameKo}
          </KoreanText>
        )}
        {reason ? (
          <Text variant="caption" weight="semibold" className="shrink text-primary">
            {reason}
          </Text>
        ) : null}
      </View>
      <Text variant="caption" className="text-muted-foreground">
        {describeVisit(timedStop, context)}
      </Text>
      <StopConflictLabel timedStop={timedStop} />
    </>
  );
}
