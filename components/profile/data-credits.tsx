import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListGroup } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { DATA_CREDITS } from "@/lib/data-credits";

export function DataCredits() {
  const { t } = useTranslation();
  return (
    <Section title={t("profile.about.credits")}>
      <ListGroup>
        {DATA_CREDITS.map(({ subject, publishers }) => (
          <View key={subject} className="gap-1.5 px-4 py-3">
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
  );
}
