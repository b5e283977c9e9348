import { useRouter } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Info from "lucide-react-native/icons/info";
import MapPin from "lucide-react-native/icons/map-pin";
import Tag from "lucide-react-native/icons/tag";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { KoreanText, Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Destination } from "@/lib/directions/destination";
import type { GeoPoint } from "@/lib/map/types";

interface TranslatedRowProps {
  icon: LucideIcon;
  label: string;
  text: string;
  textKo: string | null;
}

function TranslatedRow({ icon, label, text, textKo }: TranslatedRowProps) {
  const { isSingleColumn } = useLayoutSize();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {!isSingleColumn && <IconBadge icon={icon} />}
      <View className="flex-1">
        <Text variant="caption" className="text-muted-foreground">
          {label}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text selectable variant="label" className="shrink">
            {text}
          </Text>
          {textKo !== text && (
            <KoreanText selectable className="shrink text-muted-foreground">
              {textKo}
            </KoreanText>
          )}
        </View>
      </View>
    </View>
  );
}

interface PointDetailsProps {
  point: GeoPoint;
  destination: Destination;
  onNavigate: () => void;
}

export function PointDetails({ point, destination, onNavigate }: PointDetailsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { name, address, placeId } = point;
  const isNearLandmark = point.isNear && point.kind !== "neighborhood";

  function openPlace(): void {
    onNavigate();
    router.push(`/places/${placeId}`);
  }

  return (
    <>
      {point.nameKo !== name && (
        <KoreanText selectable size={17} className="-mt-1 text-muted-foreground">
          {destination.nameKo}
        </KoreanText>
      )}
      <ListGroup>
        {address !== null && (
          <TranslatedRow
            icon={MapPin}
            label={isNearLandmark ? t("map.point.addressOf", { name }) : t("map.point.address")}
            text={address}
            textKo={point.addressKo}
          />
        )}
        <TranslatedRow
          icon={Tag}
          label={t("map.point.type")}
          text={point.type}
          textKo={point.typeKo}
        />
        {placeId !== null && (
          <ListRow icon={Info} title={t("map.point.viewPlace")} onPress={openPlace} />
        )}
      </ListGroup>
    </>
  );
}
