import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SearchField } from "@/components/ui/search-field";
import { useLearningContent } from "@/hooks/useLearningContent";
import { usePhraseSearch } from "@/hooks/usePhraseSearch";
import type { PhraseSet } from "@/lib/phrases/phrase-sets";
import { PhraseList } from "./phrase-list";

interface SearchResultsProps {
  query: string;
  set?: PhraseSet;
  onClear: () => void;
}

function SearchResults({ query, set, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const allMatches = usePhraseSearch(useLearningContent().phrases, query);
  const setMatches = allMatches.filter((phrase) => !set || set.phrases.includes(phrase));

  // The key returns the list to its top, where the best match is.
  if (setMatches.length > 0) return <PhraseList key={query} phrases={setMatches} setId={set?.id} />;
  if (allMatches.length > 0) {
    const notice = <Notice message={t("phrases.search.otherSituations")} />;
    return <PhraseList key={query} phrases={allMatches} header={notice} />;
  }
  return (
    <ScreenScroll>
      <EmptyState
        picture="search"
        title={t("phrases.search.emptyTitle")}
        message={t("phrases.search.emptyMessage")}
        action={{ label: t("phrases.search.clear"), onPress: onClear }}
      />
    </ScreenScroll>
  );
}

interface PhraseSearchScreenProps {
  title: string;
  /** Limits the results, unless it has none. */
  set?: PhraseSet;
  /** Shown while the search field is empty. */
  children: ReactNode;
}

export function PhraseSearchScreen({ title, set, children }: PhraseSearchScreenProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  return (
    <Screen>
      <ScreenHeader title={title} />
      <View className="px-4 pb-2">
        <SearchField label={t("phrases.search.label")} value={query} onChange={setQuery} />
      </View>
      {query.trim() === "" ? (
        children
      ) : (
        <SearchResults query={query} set={set} onClear={() => setQuery("")} />
      )}
    </Screen>
  );
}
