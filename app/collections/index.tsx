import { useTranslation } from "react-i18next";
import { SeasonListPage } from "@/components/collections/season-list-page";
import { useThemeGroups } from "@/hooks/useCollections";

export default function ThemesScreen() {
  const { t } = useTranslation();
  const { themeGroups, refresh } = useThemeGroups();
  return (
    <SeasonListPage title={t("collections.themes")} groups={themeGroups} onRefresh={refresh} />
  );
}
