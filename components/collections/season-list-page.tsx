import { useTranslation } from "react-i18next";
import type { SeasonGroup } from "@/lib/collections/groups";
import { buildThemePreview } from "@/lib/collections/previews";
import { CollectionListPage, type CollectionListPageProps } from "./collection-list-page";

interface SeasonListPageProps extends Omit<CollectionListPageProps, "sections"> {
  groups: SeasonGroup[];
}

export function SeasonListPage({ groups, ...props }: SeasonListPageProps) {
  const { t } = useTranslation();
  const sections = groups.map(({ season, themes }) => ({
    title: t(`collections.bestIn.${season ?? "allYear"}`),
    previews: themes.map((theme) => buildThemePreview(theme, t)),
  }));
  return <CollectionListPage sections={sections} {...props} />;
}
