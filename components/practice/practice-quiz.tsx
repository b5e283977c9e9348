import { useTranslation } from "react-i18next";
import { PlayButton } from "@/components/audio/play-button";
import { QuestionAnswerBar } from "@/components/hangul/question-answer-bar";
import { QuestionView } from "@/components/hangul/question-view";
import { WordSection } from "@/components/hangul/word-section";
import { PhraseSection } from "@/components/phrases/phrase-section";
import { AnswerBar } from "@/components/quiz/answer-bar";
import { ResultScreen, type ResultScreenProps } from "@/components/quiz/result-screen";
import { SessionFrame } from "@/components/quiz/session-frame";
import { useContentText } from "@/hooks/useContentText";
import type { QuizAnswer, QuizSession } from "@/hooks/useQuizSession";
import type { PracticeQuestion } from "@/lib/practice/questions";
import { recordReview } from "@/stores/progress";
import { PhraseQuestionView } from "./phrase-question-view";

interface SolutionBarProps extends QuizAnswer<PracticeQuestion> {
  onContinue: () => void;
}

function SolutionBar({ question, ...props }: SolutionBarProps) {
  const getText = useContentText("phrases");
  if (question.kind === "letter")
    return <QuestionAnswerBar question={question.hangulQuestion} {...props} />;
  const { phrase } = question;
  return (
    <AnswerBar
      koreanText={phrase.ko}
      message={getText(phrase.id, "translation")}
      trailing={<PlayButton item={phrase} variant="card" />}
      {...props}
    />
  );
}

interface AnswerSummaryProps {
  answers: QuizAnswer<PracticeQuestion>[];
}

function AnswerSummary({ answers }: AnswerSummaryProps) {
  const { t } = useTranslation();
  const listPhrases = (expectedIsCorrect: boolean) =>
    answers.flatMap(({ question, isCorrect }) =>
      question.kind !== "letter" && isCorrect === expectedIsCorrect ? question.phrase : [],
    );
  const missedLetterSamples = answers.flatMap(({ question, isCorrect }) =>
    question.kind === "letter" && !isCorrect ? question.hangulQuestion.item : [],
  );
  return (
    <>
      <PhraseSection title={t("practice.result.missedPhrases")} phrases={listPhrases(false)} />
      <WordSection title={t("practice.result.missedLetters")} words={missedLetterSamples} />
      <PhraseSection title={t("practice.result.knownPhrases")} phrases={listPhrases(true)} />
    </>
  );
}

interface PracticeQuizProps extends Pick<ResultScreenProps, "title" | "onRetry" | "nextAction"> {
  session: QuizSession<PracticeQuestion>;
}

/** Shows the questions of `session` and then its result. Each answer reschedules its item. */
export function PracticeQuiz({ session, ...resultProps }: PracticeQuizProps) {
  const { question, isCorrect, correctCount, questionCount } = session;
  if (!question) {
    return (
      <ResultScreen correctCount={correctCount} questionCount={questionCount} {...resultProps}>
        <AnswerSummary answers={session.answers} />
      </ResultScreen>
    );
  }

  const reviewItem =
    question.kind === "letter"
      ? ({ itemId: question.letterId, kind: "lesson" } as const)
      : ({ itemId: question.phrase.id, kind: "phrase" } as const);

  function submitAnswer(isAnswerCorrect: boolean): void {
    recordReview({ ...reviewItem, isCorrect: isAnswerCorrect });
    session.submitAnswer(isAnswerCorrect);
  }

  return (
    <SessionFrame
      title={resultProps.title}
      stepIndex={session.questionIndex}
      stepCount={questionCount}
      footer={
        isCorrect !== undefined && (
          <SolutionBar
            question={question}
            isCorrect={isCorrect}
            onContinue={session.showNextQuestion}
          />
        )
      }
    >
      {question.kind === "letter" ? (
        <QuestionView question={question.hangulQuestion} onAnswer={submitAnswer} />
      ) : (
        <PhraseQuestionView question={question} onAnswer={submitAnswer} />
      )}
    </SessionFrame>
  );
}
