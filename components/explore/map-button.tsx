import { useRouter } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface MapButtonProps {
  /** The place on which the map opens. */
  placeId?: string;
}

export function MapButton({ placeId }: MapButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Touchable
      layoutClassName="absolute bottom-4 self-center"
      className="min-h-11 flex-row items-center gap-2 rounded-full bg-inverse px-6"
      onPress={() => router.push({ pathname: "/map", params: placeId ? { placeId } : {} })}
    >
      <Icon icon={MapIcon} color="inverseForeground" size={18} />
      <Text variant="label" maxFontSizeMultiplier={1.3} className="text-inverse-foreground">
        {t("home.map")}
      </Text>
    </Touchable>
  );
}
