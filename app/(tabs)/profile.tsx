import { useTranslation } from "react-i18next";
import { AppearanceSection } from "@/components/profile/appearance-section";
import { LanguageRow } from "@/components/profile/language-row";
import { ListGroup } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";

export default function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.profile")} />
      <ScreenScroll>
        <Section title={t("profile.settings")}>
          <ListGroup>
            <LanguageRow />
          </ListGroup>
        </Section>
        <AppearanceSection />
      </ScreenScroll>
    </Screen>
  );
}
