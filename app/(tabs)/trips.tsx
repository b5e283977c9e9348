import { useTranslation } from "react-i18next";
import { TripList } from "@/components/trips/trip-list";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";

export default function TripsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.trips")} />
      <TripList />
    </Screen>
  );
}
