import { useTranslation } from "react-i18next";
import { PlayButton } from "@/components/audio/play-button";
import { AnswerBar } from "@/components/quiz/answer-bar";
import { useContentText } from "@/hooks/useContentText";
import type { Reply, TurnAnswer } from "@/lib/practice/role-play";

interface ReplyFeedbackProps {
  answer: TurnAnswer;
  replies: Reply[];
  onContinue: () => void;
}

/** Says what the learner's reply means and, for a wrong one, why it fails. */
export function ReplyFeedback({ answer: { reply }, replies, onContinue }: ReplyFeedbackProps) {
  const { t } = useTranslation();
  const getPhraseText = useContentText("phrases");
  const getDialogueText = useContentText("dialogues");

  function getMessage(): string {
    if (!reply) {
      const expectedReply = replies.find(({ isCorrect }) => isCorrect);
      return t("practice.rolePlay.invalidSentence", { text: expectedReply?.phrase.ko });
    }
    const translation = getPhraseText(reply.phraseId, "translation");
    const meaning = t("practice.rolePlay.youSaid", { translation });
    return reply.isCorrect
      ? meaning
      : `${meaning}\n${getDialogueText(reply.feedbackId, "feedback")}`;
  }

  return (
    <AnswerBar
      isCorrect={reply?.isCorrect ?? false}
      message={getMessage()}
      trailing={reply?.isCorrect && <PlayButton item={reply.phrase} variant="card" />}
      continueLabel={reply?.isCorrect ? undefined : t("learn.result.retry")}
      onContinue={onContinue}
    />
  );
}
