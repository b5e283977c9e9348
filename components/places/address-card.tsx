import { useRouter } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { KoreanText, Text } from "@/components/ui/text";
import { useCopyText } from "@/hooks/useCopyText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";
import type { PlaceDetail } from "@/lib/places/types";

interface AddressCardProps {
  place: PlaceDetail;
}

export function AddressCard({ place: { id, address, addressKo } }: AddressCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const copyText = useCopyText();
  const { isSingleColumn } = useLayoutSize();
  const addressLines = (
    <View className={isSingleColumn ? "w-full" : "flex-1"}>
      <Text variant="label" size={14} language={address === addressKo ? "ko" : undefined}>
        {address}
      </Text>
      {address !== addressKo && (
        <KoreanText variant="caption" className="text-muted-foreground">
          {addressKo}
        </KoreanText>
      )}
    </View>
  );
  return (
    <Card
      className={mergeClasses(
        "flex-row items-center gap-3 py-3 pl-3 pr-1",
        isSingleColumn && "flex-wrap pr-3",
      )}
    >
      {isSingleColumn && addressLines}
      <IconButton
        variant="soft"
        icon={MapPin}
        iconSize={20}
        label={t("places.showOnMap")}
        onPress={() => router.push({ pathname: "/map", params: { placeId: id } })}
      />
      {!isSingleColumn && addressLines}
      <IconButton
        icon={Copy}
        iconSize={18}
        color="primary"
        label={t("places.copyKoreanAddress")}
        onPress={() => copyText(addressKo)}
      />
    </Card>
  );
}
