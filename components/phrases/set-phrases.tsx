import { ActivityLinks } from "@/components/practice/activity-links";
import { useLessonVisit } from "@/hooks/useLessonVisit";
import type { PhraseSet } from "@/lib/phrases/phrase-sets";
import { NoFavorites } from "./no-favorites";
import { PhraseList } from "./phrase-list";

interface SetPhrasesProps {
  set: PhraseSet;
}

function SetPhrases({ set: { id, phrases } }: SetPhrasesProps) {
  return <PhraseList phrases={phrases} setId={id} header={<ActivityLinks setId={id} />} />;
}

export function SituationPhrases({ set }: SetPhrasesProps) {
  useLessonVisit(set.id);
  return <SetPhrases set={set} />;
}

export function FavoritePhrases({ set }: SetPhrasesProps) {
  return set.phrases.length === 0 ? <NoFavorites /> : <SetPhrases set={set} />;
}
