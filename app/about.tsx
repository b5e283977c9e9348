import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { PlaceImage } from "@/components/places/place-image";
import { AboutNotes } from "@/components/profile/about-notes";
import { DataCredits } from "@/components/profile/data-credits";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { getRegionCover } from "@/lib/covers/cover-art";

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("profile.about.title")} />
      <ScreenScroll>
        <PlaceImage art={getRegionCover("seoul")} className="h-36 rounded-hero" />
        <AboutNotes />
        <DataCredits />
        <Text
          variant="caption"
          className="text-center text-muted-foreground"
        >{`Nadeuri ${Constants.expoConfig?.version ?? ""}`}</Text>
      </ScreenScroll>
    </Screen>
  );
}
