import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useGoBack } from "@/hooks/useGoBack";
import type { PhraseSet } from "@/lib/phrases/phrase-sets";
import { PhraseStep, type PlaybackSettings } from "./phrase-step";

interface PhraseSessionProps {
  set: PhraseSet;
  initialPhraseId: string;
}

export function PhraseSession({ set, initialPhraseId }: PhraseSessionProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  // A snapshot, so that removing the current phrase from the favorites leaves it on screen.
  const [phrases] = useState(set.phrases);
  const [index, setIndex] = useState(phrases.findIndex(({ id }) => id === initialPhraseId));
  const [settings, setSettings] = useState<PlaybackSettings>({ isSlow: false, isLooping: false });
  const phrase = phrases[index];
  if (!phrase) return <NotFoundScreen />;

  const isLast = index === phrases.length - 1;
  return (
    <PhraseStep
      key={phrase.id}
      title={set.title}
      stepIndex={index}
      stepCount={phrases.length}
      phrase={phrase}
      settings={settings}
      nextLabel={isLast ? t("common.done") : t("common.next")}
      onChangeSettings={setSettings}
      onNext={isLast ? goBack : () => setIndex(index + 1)}
    />
  );
}
