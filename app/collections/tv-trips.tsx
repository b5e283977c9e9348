import { useTranslation } from "react-i18next";
import { SeasonListPage } from "@/components/collections/season-list-page";
import { useThemeGroups } from "@/hooks/useCollections";

export default function TvTripsScreen() {
  const { t } = useTranslation();
  const { tvTripGroups, refresh } = useThemeGroups();
  return (
    <SeasonListPage title={t("collections.tvTrips")} groups={tvTripGroups} onRefresh={refresh} />
  );
}
