import { useTranslation } from "react-i18next";
import { SetPicker } from "@/components/practice/set-picker";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useRouteActivity } from "@/hooks/useRouteActivity";

export default function ActivitySetsScreen() {
  const { t } = useTranslation();
  const activityId = useRouteActivity();
  if (!activityId) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title={t(`practice.activities.${activityId}.title`)} />
      <ScreenScroll>
        <Text className="text-muted-foreground">
          {t(`practice.activities.${activityId}.summary`)}
        </Text>
        <Section title={t("practice.chooseSet")}>
          <SetPicker activityId={activityId} />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
