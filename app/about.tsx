import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListGroup } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { DATA_CREDITS } from "@/lib/data-credits";

const NOTES = ["free", "privacy", "translations", "facts"] as const;

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("profile.about.title")} />
      <ScreenScroll>
        <ListGroup>
          {NOTES.map((note) => (
            <Text key={note} className="px-4 py-3">
              {t(`profile.about.notes.${note}`)}
            </Text>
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
