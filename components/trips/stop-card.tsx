import GripVertical from "lucide-react-native/icons/grip-vertical";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { PlaceImage } from "@/components/places/place-image";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { KoreanText, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useTextContext } from "@/hooks/useTextContext";
import { mergeClasses } from "@/lib/class-names";
import type { CoverArt } from "@/lib/covers/cover-art";
import { formatClockTime } from "@/lib/trips/clock-time";
import type { TimedStop } from "@/lib/trips/timeline";
import { describeConflict, describeReason, describeVisit } from "@/lib/trips/wording";

interface StopFactsProps {
  timedStop: TimedStop;
}

export function StopFacts({ timedStop }: StopFactsProps) {
  const context = useTextContext();
  const { place } = timedStop;
  const reason = describeReason(timedStop, context.t);
  const conflict = describeConflict(timedStop, context.t);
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
      {conflict ? (
        <View className="flex-row items-center gap-1">
          <Icon icon={TriangleAlert} color="danger" size={14} />
          <Text variant="caption" weight="semibold" className="shrink text-danger">
            {conflict}
          </Text>
        </View>
      ) : null}
    </>
  );
}

interface StopCardProps extends StopFactsProps {
  art: CoverArt;
  onPress: () => void;
}

export function StopCard({ timedStop, art, onPress }: StopCardProps) {
  const { isCompact, isSingleColumn } = useLayoutSize();
  const context = useTextContext();
  const { place, conflict, arrivalMinutes } = timedStop;
  const labelParts = [
    formatClockTime(arrivalMinutes),
    place.name,
    describeReason(timedStop, context.t),
    describeVisit(timedStop, context),
    describeConflict(timedStop, context.t),
  ];
  return (
    <Card
      className={mergeClasses("flex-1 flex-row p-0", conflict ? "border-danger" : "border-border")}
    >
      <Touchable
        aria-label={labelParts.filter(Boolean).join(", ")}
        accessibilityHint={context.t("trips.stop.menuHint")}
        layoutClassName="flex-1"
        className="-mr-2 flex-row items-center gap-2.5 py-2.5 pl-2.5"
        onPress={onPress}
      >
        {!isSingleColumn && (
          <PlaceImage
            art={art}
            photoUrl={place.coverPhotoUrl}
            className={isCompact ? "h-10 w-10 rounded-lg" : "h-14 w-14 rounded-xl"}
          />
        )}
        <View className="flex-1">
          <Text variant="label">{place.name}</Text>
          <StopFacts timedStop={timedStop} />
        </View>
      </Touchable>
      <Sortable.Handle style={{ flexGrow: 1, width: 44, maxWidth: 44 }}>
        <View testID="drag-handle" className="grow items-center justify-center">
          <Icon icon={GripVertical} color="mutedForeground" size={18} />
        </View>
      </Sortable.Handle>
    </Card>
  );
}
