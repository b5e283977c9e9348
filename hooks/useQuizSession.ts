import { useState } from "react";
import { calculateScore } from "@/lib/learning/quiz";

export interface QuizAnswer<Question> {
  question: Question;
  isCorrect: boolean;
}

export interface QuizSession<Question> {
  /** Undefined after the last question. */
  question: Question | undefined;
  questionIndex: number;
  questionCount: number;
  /** Undefined until the current question is answered. */
  isCorrect: boolean | undefined;
  answers: QuizAnswer<Question>[];
  correctCount: number;
  submitAnswer: (isCorrect: boolean) => void;
  showNextQuestion: () => void;
  restartQuiz: () => void;
}

/** Calls `createQuestions` once per attempt, and `onFinish` when the last answer is submitted. */
export function useQuizSession<Question>(
  createQuestions: () => Question[],
  onFinish?: (score: number) => void,
): QuizSession<Question> {
  const [questions, setQuestions] = useState(createQuestions);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<QuizAnswer<Question>[]>([]);
  const question = questions[questionIndex];
  const correctCount = answers.filter(({ isCorrect }) => isCorrect).length;

  function submitAnswer(isCorrect: boolean): void {
    if (question === undefined || answers.length > questionIndex) return;
    setAnswers([...answers, { question, isCorrect }]);
    if (questionIndex === questions.length - 1)
      onFinish?.(calculateScore(correctCount + Number(isCorrect), questions.length));
  }

  function restartQuiz(): void {
    setQuestions(createQuestions());
    setQuestionIndex(0);
    setAnswers([]);
  }

  return {
    question,
    questionIndex,
    questionCount: questions.length,
    isCorrect: answers[questionIndex]?.isCorrect,
    answers,
    correctCount,
    submitAnswer,
    showNextQuestion: () => setQuestionIndex(answers.length),
    restartQuiz,
  };
}
