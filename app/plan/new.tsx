import { useTranslation } from "react-i18next";
import { PlanForm } from "@/components/plans/plan-form";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export default function PlanFormScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("trips.list.plan")} />
      <PlanForm />
    </Screen>
  );
}
