import Copy from "lucide-react-native/icons/copy";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { KoreanText, Text } from "@/components/ui/text";
import { useCopyText } from "@/hooks/useCopyText";
import type { PlaceDetail } from "@/lib/places/types";

interface AddressCardProps {
  place: PlaceDetail;
}

export function AddressCard({ place: { address, addressKo } }: AddressCardProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Card className="flex-row items-center gap-2.5 py-3 pl-3.5 pr-1">
      <Icon icon={MapPin} color="primary" />
      <View className="flex-1">
        <Text variant="label" size={14}>
          {address}
        </Text>
        {address !== addressKo && (
          <KoreanText variant="caption" className="text-muted-foreground">
            {addressKo}
          </KoreanText>
        )}
      </View>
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
