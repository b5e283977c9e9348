import { useTranslation } from "react-i18next";
import { CollectionListPage } from "@/components/collections/collection-list-page";
import { useRouteGroups } from "@/hooks/useCollections";
import { buildRoutePreviews } from "@/lib/collections/previews";

export default function SignatureRoutesScreen() {
  const { t } = useTranslation();
  const { routeGroups, refresh } = useRouteGroups();
  const sections = routeGroups.map(({ region, routes }) => ({
    title: t(`places.regions.${region}`),
    previews: buildRoutePreviews(routes, t),
  }));
  return (
    <CollectionListPage title={t("collections.routes")} sections={sections} onRefresh={refresh} />
  );
}
