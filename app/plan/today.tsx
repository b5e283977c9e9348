import { useTranslation } from "react-i18next";
import { TodayPlan } from "@/components/plans/today-plan";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";

export default function TodayPlanScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("plans.today.title")} />
      <ScreenScroll>
        <TodayPlan />
      </ScreenScroll>
    </Screen>
  );
}
