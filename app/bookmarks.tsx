import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { PlaceList, PlaceListSkeleton } from "@/components/places/place-list";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useBookmarkedPlaces } from "@/hooks/useBookmarkedPlaces";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

export default function BookmarksScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { bookmarkCount, places, isLoading, error, retry, refresh } = useBookmarkedPlaces();
  const refreshProps = usePullToRefresh(refresh);
  const errorState = error && <ErrorState error={error} onRetry={retry} />;
  return (
    <Screen>
      <ScreenHeader title={t("places.bookmarks.title")} />
      {bookmarkCount === 0 ? (
        <ScreenScroll>
          <EmptyState
            picture="bookmarks"
            title={t("places.bookmarks.emptyTitle")}
            message={t("places.bookmarks.emptyMessage")}
            action={{
              label: t("places.bookmarks.explore"),
              onPress: () => router.dismissTo("/explore"),
            }}
          />
        </ScreenScroll>
      ) : (
        <PlaceList
          places={places}
          refreshControl={<RefreshControl {...refreshProps} />}
          ListFooterComponent={isLoading ? <PlaceListSkeleton /> : errorState}
        />
      )}
    </Screen>
  );
}
