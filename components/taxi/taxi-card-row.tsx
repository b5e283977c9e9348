import { useRouter } from "expo-router";
import BedDouble from "lucide-react-native/icons/bed-double";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConflictLabel } from "@/components/account/conflict-notice";
import { TouchableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { KoreanText, Text } from "@/components/ui/text";
import { useLanguage } from "@/hooks/useLanguage";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { getDestinationName, type TaxiCard } from "@/lib/taxi/taxi-card";
import { useStayCard } from "@/stores/taxi-cards";

interface TaxiCardRowProps {
  card: TaxiCard;
  isStay?: boolean;
}

export function TaxiCardRow({ card, isStay = false }: TaxiCardRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isSingleColumn } = useLayoutSize();
  const name = getDestinationName(card, useLanguage());
  const koreanLine = [card.nameKo, card.addressKo]
    .filter((text) => text !== "" && text !== name)
    .join(" · ");
  return (
    <TouchableCard
      className="flex-row items-center gap-3 py-3"
      onPress={() => router.push(`/taxi/${card.id}`)}
    >
      {!isSingleColumn && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-taxi">
          <Icon icon={isStay ? BedDouble : CarTaxiFront} color="taxiForeground" />
        </View>
      )}
      <View className="flex-1">
        {isStay && (
          <Text variant="caption" weight="semibold" className="text-primary">
            {t("taxi.myStay")}
          </Text>
        )}
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {koreanLine !== "" && (
          <KoreanText variant="caption" numberOfLines={1} className="text-muted-foreground">
            {koreanLine}
          </KoreanText>
        )}
        <ConflictLabel collection="taxiCards" recordId={card.id} />
      </View>
      {!isSingleColumn && <Icon icon={ChevronRight} color="mutedForeground" size={18} />}
    </TouchableCard>
  );
}

export function MyStayCard() {
  const card = useStayCard();
  return card ? <TaxiCardRow card={card} isStay /> : null;
}
