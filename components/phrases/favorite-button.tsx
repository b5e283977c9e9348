import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import type { Phrase } from "@/lib/learning/content";
import { addFavorite, removeFavorite, useFavoritePhrasesStore } from "@/stores/favorite-phrases";
import { showToast } from "@/stores/toast";

interface FavoriteButtonProps {
  phrase: Phrase;
}

export function FavoriteButton({ phrase: { id, ko } }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const favorite = useFavoritePhrasesStore((state) => state.favorites[id]);

  function toggleFavorite(): void {
    if (favorite) {
      removeFavorite(id);
      const onUndo = () => addFavorite(id, favorite.createdAt);
      showToast({ message: t("phrases.favorites.removed"), onUndo });
    } else {
      addFavorite(id);
    }
  }

  return (
    <IconButton
      haptic="impact"
      icon={Bookmark}
      iconSize={20}
      isFilled={favorite !== undefined}
      color={favorite ? "primary" : "mutedForeground"}
      label={t(favorite ? "phrases.favorites.remove" : "phrases.favorites.add", { text: ko })}
      onPress={toggleFavorite}
    />
  );
}
