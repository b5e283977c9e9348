import { useRouter } from "expo-router";
import WheatOff from "lucide-react-native/icons/wheat-off";
import { useTranslation } from "react-i18next";
import { EmergencyCards } from "@/components/help/emergency-cards";
import { GuideTiles } from "@/components/help/guide-tiles";
import { PhoneNumbers } from "@/components/help/phone-numbers";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";

export default function HelpScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <ScreenHeader title={t("help.title")} />
      <ScreenScroll>
        <PhoneNumbers />
        <ListGroup>
          <ListRow
            icon={WheatOff}
            title={t("help.diet.title")}
            subtitle={t("help.diet.summary")}
            onPress={() => router.push("/help/diet")}
          />
        </ListGroup>
        <GuideTiles />
        <EmergencyCards />
      </ScreenScroll>
    </Screen>
  );
}
