import { useLocalSearchParams } from "expo-router";
import { ThemePage } from "@/components/collections/theme-page";
import { CoverPageBoundary } from "@/components/places/cover-page-boundary";
import { useThemeDetail } from "@/hooks/useCollections";

export default function ThemeScreen() {
  const { themeId } = useLocalSearchParams<{ themeId: string }>();
  const query = useThemeDetail(themeId);
  return (
    <CoverPageBoundary query={query}>
      {(theme) => <ThemePage theme={theme} onRefresh={query.refetch} />}
    </CoverPageBoundary>
  );
}
