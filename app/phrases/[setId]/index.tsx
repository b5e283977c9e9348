import { PhraseSearchScreen } from "@/components/phrases/phrase-search-screen";
import { FavoritePhrases, SituationPhrases } from "@/components/phrases/set-phrases";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRoutePhraseSet } from "@/hooks/usePhraseSets";
import { FAVORITES_SET_ID } from "@/lib/phrases/phrase-sets";

export default function PhraseSetScreen() {
  const set = useRoutePhraseSet();
  if (!set) return <NotFoundScreen />;
  return (
    <PhraseSearchScreen key={set.id} title={set.title} set={set}>
      {set.id === FAVORITES_SET_ID ? <FavoritePhrases set={set} /> : <SituationPhrases set={set} />}
    </PhraseSearchScreen>
  );
}
