import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { PracticeQuiz } from "@/components/practice/practice-quiz";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useDueItems } from "@/hooks/useDueItems";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useQuizSession } from "@/hooks/useQuizSession";
import { createReviewQuestions } from "@/lib/practice/questions";
import { useProgressStore } from "@/stores/progress";

export default function ReviewScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const content = useLearningContent();
  const dueItems = useDueItems();
  const progress = useProgressStore((state) => state.progress);
  const session = useQuizSession(() => createReviewQuestions(dueItems, progress, content));
  const title = t("learn.review.title");

  if (session.questionCount > 0) {
    const label = t("practice.review.more", { count: dueItems.length });
    const nextAction = dueItems.length > 0 ? { label, onPress: session.restartQuiz } : undefined;
    return <PracticeQuiz title={title} session={session} nextAction={nextAction} />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>
        <EmptyState
          picture="celebration"
          title={t("practice.review.emptyTitle")}
          message={t("practice.review.emptyMessage")}
          action={{ label: t("phrases.browse"), onPress: () => router.replace("/phrases") }}
        />
      </ScreenScroll>
    </Screen>
  );
}
