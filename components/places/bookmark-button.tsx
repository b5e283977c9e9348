import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { addBookmark, removeBookmark, useBookmarksStore } from "@/stores/bookmarks";
import { showToast } from "@/stores/toast";

interface BookmarkButtonProps {
  placeId: string;
}

export function BookmarkButton({ placeId }: BookmarkButtonProps) {
  const { t } = useTranslation();
  const isBookmarked = useBookmarksStore((state) => placeId in state.bookmarks);

  function toggleBookmark(): void {
    if (isBookmarked) {
      removeBookmark(placeId);
      showToast({ message: t("places.bookmarks.removed"), onUndo: () => addBookmark(placeId) });
    } else {
      addBookmark(placeId);
    }
  }

  return (
    <IconButton
      variant="card"
      haptic="impact"
      icon={Bookmark}
      isFilled={isBookmarked}
      color={isBookmarked ? "primary" : "foreground"}
      label={isBookmarked ? t("places.bookmarks.remove") : t("places.bookmarks.add")}
      onPress={toggleBookmark}
    />
  );
}
