import Constants from "expo-constants";
import Gift from "lucide-react-native/icons/gift";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlaceImage } from "@/components/places/place-image";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { getRegionCover } from "@/lib/covers/cover-art";
import { DATA_CREDITS } from "@/lib/data-credits";

const NOTES = [
  { name: "free", icon: Gift },
  { name: "privacy", icon: ShieldCheck },
  { name: "translations", icon: Languages },
  { name: "facts", icon: Info },
] as const;

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("profile.about.title")} />
      <ScreenScroll>
        <PlaceImage art={getRegionCover("seoul")} className="h-36 rounded-hero" />
        <ListGroup>
          {NOTES.map(({ name, icon }) => (
            <View key={name} className="flex-row gap-3 p-4">
              <Icon icon={icon} color="primary" />
              <Text className="flex-1">{t(`profile.about.notes.${name}`)}</Text>
            </View>
          ))}
        </ListGroup>
        <Section title={t("profile.about.credits")}>
          <ListGroup>
            {DATA_CREDITS.map(({ subject, publishers }) => (
              <View key={subject} className="gap-1 px-4 py-3">
                <Text variant="label">{t(`profile.about.subjects.${subject}`)}</Text>
                {publishers.map((publisher) => (
                  <Text
                    key={publisher}
                    variant="caption"
                    language="en"
                    className="text-muted-foreground"
                  >
                    {publisher}
                  </Text>
                ))}
              </View>
            ))}
          </ListGroup>
        </Section>
        <Text
          variant="caption"
          className="text-center text-muted-foreground"
        >{`Nadeuri ${Constants.expoConfig?.version ?? ""}`}</Text>
      </ScreenScroll>
    </Screen>
  );
}
