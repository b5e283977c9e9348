import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScroll } from "@/components/ui/screen-scroll";

interface NoFavoritesProps {
  title?: string;
  message?: string;
}

export function NoFavorites({ title, message }: NoFavoritesProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScreenScroll>
      <EmptyState
        picture="bookmarks"
        title={title ?? t("phrases.favorites.emptyTitle")}
        message={message ?? t("phrases.favorites.emptyMessage")}
        action={{ label: t("phrases.browse"), onPress: () => router.dismissTo("/phrases") }}
      />
    </ScreenScroll>
  );
}
