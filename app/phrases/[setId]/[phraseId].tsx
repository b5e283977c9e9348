import { useLocalSearchParams } from "expo-router";
import { PhraseSession } from "@/components/phrases/phrase-session";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRoutePhraseSet } from "@/hooks/usePhraseSets";

export default function PhraseScreen() {
  const { phraseId } = useLocalSearchParams<{ phraseId: string }>();
  const set = useRoutePhraseSet();
  if (!set) return <NotFoundScreen />;
  return <PhraseSession key={`${set.id}/${phraseId}`} set={set} initialPhraseId={phraseId} />;
}
