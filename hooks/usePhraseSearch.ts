import { useMemo } from "react";
import type { Phrase } from "@/lib/learning/content";
import { buildPhraseIndex, searchPhrases } from "@/lib/phrases/search";
import { useContentText } from "./useContentText";

export function usePhraseSearch(phrases: Phrase[], query: string): Phrase[] {
  const getText = useContentText("phrases");
  const index = useMemo(() => buildPhraseIndex(phrases, getText), [getText, phrases]);
  return useMemo(() => searchPhrases(index, query), [index, query]);
}
