import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FAVORITES_SET_ID, listFavoritePhrases, type PhraseSet } from "@/lib/phrases/phrase-sets";
import { useFavoritePhrasesStore } from "@/stores/favorite-phrases";
import { useContentText } from "./useContentText";
import { useLearningContent } from "./useLearningContent";
import { useRouteItem } from "./useRouteItem";

export function useSituationSets(): PhraseSet[] {
  const getText = useContentText("phrases");
  return useLearningContent().situations.map(({ id, phrases }) => ({
    id,
    title: getText(`situation-${id}`, "title"),
    phrases,
  }));
}

export function useFavoritesSet(): PhraseSet {
  const { t } = useTranslation();
  const { phrasesById } = useLearningContent();
  const favorites = useFavoritePhrasesStore((state) => state.favorites);
  const phrases = useMemo(
    () => listFavoritePhrases(favorites, phrasesById),
    [favorites, phrasesById],
  );
  return { id: FAVORITES_SET_ID, title: t("phrases.favorites.title"), phrases };
}

/** Returns the set that the route parameter `setId` names. */
export function useRoutePhraseSet(): PhraseSet | undefined {
  return useRouteItem("setId", [useFavoritesSet(), ...useSituationSets()]);
}
