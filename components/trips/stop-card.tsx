import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { PlaceImage } from "@/components/places/place-image";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useTextContext } from "@/hooks/useTextContext";
import { mergeClasses } from "@/lib/class-names";
import type { CoverArt } from "@/lib/covers/cover-art";
import type { StopPhase } from "@/lib/trips/active-stop";
import { formatClockTime } from "@/lib/trips/clock-time";
import { MAX_PLACE_NAME_FONT_SCALE } from "@/lib/trips/font-scales";
import type { TimedStop } from "@/lib/trips/timeline";
import {
  describeConflict,
  describeReason,
  describeVisit,
  formatVisitTimes,
} from "@/lib/trips/wording";
import { StopFacts } from "./stop-facts";

export interface StopCardProps {
  timedStop: TimedStop;
  /** Equals the number on the stop's map pin. */
  stopNumber: number;
  /** Set for the active stop of a day in progress. */
  phase?: StopPhase;
  art: CoverArt;
  onPress: () => void;
}

function StopImage({
  timedStop,
  stopNumber,
  art,
}: Pick<StopCardProps, "timedStop" | "stopNumber" | "art">) {
  const { isCompact } = useLayoutSize();
  return (
    <View aria-hidden>
      <PlaceImage
        art={art}
        photoUrl={timedStop.place.coverPhotoUrl}
        className={isCompact ? "h-12 w-12 rounded-xl" : "h-14 w-14 rounded-xl"}
      />
      <View className="absolute -left-1.5 -top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-card bg-primary">
        <Text
          language="en"
          size={11}
          weight="bold"
          allowFontScaling={false}
          className="text-primary-foreground"
        >
          {stopNumber}
        </Text>
      </View>
    </View>
  );
}

function PhaseBadge({ phase }: { phase: StopPhase }) {
  const { t } = useTranslation();
  return (
    <View className="my-0.5 rounded-full bg-primary px-2">
      <Text size={12} weight="semibold" className="text-primary-foreground">
        {t(`trips.stop.phases.${phase}`)}
      </Text>
    </View>
  );
}

export function StopCard({ timedStop, stopNumber, phase, art, onPress }: StopCardProps) {
  const { isCompact, isSingleColumn } = useLayoutSize();
  const context = useTextContext();
  const { t } = context;
  const { place, conflict, arrivalMinutes } = timedStop;
  const labelParts = [
    formatClockTime(arrivalMinutes),
    place.name,
    phase && t(`trips.stop.phases.${phase}`),
    describeReason(timedStop, t),
    describeVisit(timedStop, context),
    describeConflict(timedStop, t),
  ];
  return (
    <Card
      className={mergeClasses(
        "flex-row p-0",
        phase && "border-primary",
        conflict && "border-danger",
      )}
    >
      <Touchable
        aria-label={labelParts.filter(Boolean).join(", ")}
        accessibilityHint={t("trips.stop.menuHint")}
        layoutClassName="flex-1"
        className="-mr-2 flex-row items-center gap-2.5 py-2.5 pl-2.5"
        onPress={onPress}
      >
        {!isSingleColumn && <StopImage timedStop={timedStop} stopNumber={stopNumber} art={art} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            {isCompact && (
              <Text variant="caption" weight="semibold">
                {formatVisitTimes(timedStop)}
              </Text>
            )}
            {phase && <PhaseBadge phase={phase} />}
          </View>
          <Text variant="label" maxFontSizeMultiplier={MAX_PLACE_NAME_FONT_SCALE}>
            {place.name}
          </Text>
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
