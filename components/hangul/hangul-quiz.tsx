import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { CourseProgressCard } from "@/components/learn/course-progress";
import { LessonCard } from "@/components/learn/lesson-card";
import { ResultScreen } from "@/components/quiz/result-screen";
import { SessionFrame } from "@/components/quiz/session-frame";
import { RatingInput } from "@/components/ratings/rating-input";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useQuizSession } from "@/hooks/useQuizSession";
import type { HangulQuestion } from "@/lib/hangul/questions";
import {
  findNextLesson,
  getLessonPath,
  type LessonKind,
  listCourseLessons,
} from "@/lib/learning/course";
import { recordResult } from "@/stores/progress";
import { QuestionAnswerBar } from "./question-answer-bar";
import { QuestionView } from "./question-view";
import { WordSection } from "./word-section";

interface HangulQuizProps {
  title: string;
  lessonId: string;
  lessonKind: LessonKind;
  createQuestions: () => HangulQuestion[];
}

export function HangulQuiz({ title, lessonId, lessonKind, createQuestions }: HangulQuizProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const isLetter = lessonKind === "letter";
  const nextLesson = findNextLesson(listCourseLessons(useLearningContent()), lessonId);
  const session = useQuizSession(createQuestions, (score) =>
    recordResult({ itemId: lessonId, kind: isLetter ? "lesson" : "exercise", score }),
  );
  const { question, isCorrect } = session;

  if (question) {
    return (
      <SessionFrame
        title={title}
        stepIndex={session.questionIndex}
        stepCount={session.questionCount}
        footer={
          isCorrect !== undefined && (
            <QuestionAnswerBar
              question={question}
              isCorrect={isCorrect}
              onContinue={session.showNextQuestion}
            />
          )
        }
      >
        <QuestionView question={question} onAnswer={session.submitAnswer} />
      </SessionFrame>
    );
  }

  const missedWords = session.answers.flatMap((answer) =>
    answer.isCorrect ? [] : answer.question.item,
  );
  const nextAction = nextLesson && {
    label: t("hangul.quiz.nextLesson"),
    onPress: () => router.dismissTo(getLessonPath(nextLesson.kind, nextLesson.id)),
  };
  return (
    <ResultScreen
      title={title}
      correctCount={session.correctCount}
      questionCount={session.questionCount}
      nextAction={nextAction}
      onRetry={session.restartQuiz}
    >
      <WordSection title={t("hangul.quiz.missed")} words={[...new Set(missedWords)]} />
      <CourseProgressCard track={isLetter ? "letters" : "reading"} />
      {lessonKind !== "game" && <RatingInput targetType="lesson" targetId={lessonId} />}
      {nextLesson && nextAction && (
        <LessonCard
          lesson={nextLesson}
          label={t("hangul.quiz.upNext")}
          onPress={nextAction.onPress}
        />
      )}
    </ResultScreen>
  );
}
