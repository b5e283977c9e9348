import { useTranslation } from "react-i18next";
import { AccountCard } from "@/components/account/account-card";
import { AccountSection } from "@/components/account/account-section";
import { SavedItems } from "@/components/account/saved-items";
import { MapAppRow } from "@/components/directions/map-app-row";
import { AboutRow } from "@/components/profile/about-row";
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
        <AccountCard />
        <SavedItems />
        <Section title={t("profile.settings")}>
          <ListGroup>
            <LanguageRow />
            <MapAppRow />
          </ListGroup>
        </Section>
        <AppearanceSection />
        <AboutRow />
        <AccountSection />
      </ScreenScroll>
    </Screen>
  );
}
