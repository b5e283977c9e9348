import { useRouter } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import MapPin from "lucide-react-native/icons/map-pin";
import Siren from "lucide-react-native/icons/siren";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RegionSheet } from "@/components/places/region-sheet";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useNow } from "@/hooks/useNow";
import { useSheet } from "@/hooks/useSheet";
import { getKoreaTime } from "@/lib/dates/korea-time";
import { updatePreferences, usePreferencesStore } from "@/stores/preferences";

function getDayPeriod(hour: number): "morning" | "afternoon" | "evening" {
  if (hour < 4 || hour >= 18) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}

export function HomeHeader() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const router = useRouter();
  const nowMs = useNow();
  const region = usePreferencesStore((state) => state.region);
  const regionName = t(`places.regions.${region}`);
  const { isCompact } = useLayoutSize();
  const regionSheet = useSheet();
  return (
    <View className="-mt-2 flex-row items-end gap-3">
      <View className="flex-1 items-start">
        <Touchable
          aria-label={t("home.changeRegion", { region: regionName })}
          layoutClassName="z-10 -mb-2.5"
          className="min-h-11 flex-row items-center gap-1"
          onPress={regionSheet.open}
        >
          <Icon icon={MapPin} color="mutedForeground" size={15} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.5}
            className="shrink text-muted-foreground"
          >
            {`${regionName} · ${formatDate(getKoreaTime(nowMs).date, "weekdayDate")}`}
          </Text>
          <Icon icon={ChevronDown} color="mutedForeground" size={15} />
        </Touchable>
        <Text role="heading" variant="title" size={isCompact ? 24 : undefined}>
          {t(`home.greetings.${getDayPeriod(new Date(nowMs).getHours())}`)}
        </Text>
      </View>
      <IconButton
        variant="soft"
        icon={Siren}
        label={t("home.help")}
        onPress={() => router.push("/help")}
      />
      <RegionSheet
        value={region}
        onChange={(region) => updatePreferences({ region })}
        {...regionSheet.props}
      />
    </View>
  );
}
