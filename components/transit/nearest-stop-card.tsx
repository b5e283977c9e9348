import { router } from "expo-router";
import BellPlus from "lucide-react-native/icons/bell-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { KoreanText, Text } from "@/components/ui/text";
import { useSheet } from "@/hooks/useSheet";
import type { PlaceDetail } from "@/lib/places/types";
import { LineBadge } from "./line-badge";
import { RouteRow } from "./route-row";

const MAX_BADGE_COUNT = 3;

interface NearestStopCardProps {
  place: Pick<PlaceDetail, "nearestStop" | "transitRating">;
}

export function NearestStopCard({
  place: { nearestStop: stop, transitRating },
}: NearestStopCardProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const firstLine = stop?.lines[0];
  if (!stop || !firstLine) return null;

  const openLine = (routeId: string): void => {
    sheet.props.onClose();
    router.push({ pathname: "/alarm/stops", params: { routeId, lat: stop.lat, lng: stop.lng } });
  };
  const facts = [t("alarm.nearestStop.walk", { minutes: stop.walkMinutes })];
  if (transitRating) facts.push(t("alarm.nearestStop.rating", { rating: transitRating }));

  return (
    <>
      <TouchableCard
        aria-label={[stop.name, ...facts, t("alarm.set")].join(", ")}
        className="flex-row items-center gap-3"
        onPress={stop.lines.length > 1 ? sheet.open : () => openLine(firstLine.id)}
      >
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            {stop.lines.slice(0, MAX_BADGE_COUNT).map((line) => (
              <LineBadge key={line.id} label={line.label} color={line.color} />
            ))}
            <Text variant="label" className="shrink">
              {stop.name}
            </Text>
            {stop.nameKo !== stop.name && (
              <KoreanText variant="caption" className="shrink text-muted-foreground">
                {stop.nameKo}
              </KoreanText>
            )}
          </View>
          <Text variant="caption" className="text-muted-foreground">
            {facts.join(" · ")}
          </Text>
        </View>
        <Icon icon={BellPlus} color="primary" />
      </TouchableCard>
      <Sheet title={t("alarm.routes.title")} {...sheet.props}>
        <ListGroup>
          {stop.lines.map((line) => (
            <RouteRow key={line.id} route={line} onPress={() => openLine(line.id)} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
