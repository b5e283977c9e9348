import { useTranslation } from "react-i18next";
import { NoFavorites } from "@/components/phrases/no-favorites";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useQuizSession } from "@/hooks/useQuizSession";
import type { PhraseSet } from "@/lib/phrases/phrase-sets";
import { getExerciseId } from "@/lib/practice/activities";
import {
  createListeningQuestions,
  createSentenceQuestions,
  type PracticeQuestion,
} from "@/lib/practice/questions";
import { recordResult } from "@/stores/progress";
import { PracticeQuiz } from "./practice-quiz";

interface PhraseGameProps {
  activityId: "listening" | "sentences";
  set: PhraseSet;
}

export function PhraseGame({ activityId, set }: PhraseGameProps) {
  const { t } = useTranslation();
  const { phrases: allPhrases } = useLearningContent();
  const title = t(`practice.activities.${activityId}.title`);
  const session = useQuizSession<PracticeQuestion>(
    () =>
      activityId === "listening"
        ? createListeningQuestions(set.phrases, allPhrases)
        : createSentenceQuestions(set.phrases),
    (score) => recordResult({ itemId: getExerciseId(activityId, set.id), kind: "exercise", score }),
  );

  if (session.questionCount > 0)
    return <PracticeQuiz title={title} session={session} onRetry={session.restartQuiz} />;
  return (
    <Screen>
      <ScreenHeader title={title} />
      {activityId === "sentences" ? (
        <NoFavorites
          title={t("practice.sentences.emptyTitle")}
          message={t("practice.sentences.emptyMessage")}
        />
      ) : (
        <NoFavorites />
      )}
    </Screen>
  );
}
