import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RecordingBar } from "@/components/phrases/recording-bar";
import { SessionFrame } from "@/components/quiz/session-frame";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useContentText } from "@/hooks/useContentText";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useSpokenAudio } from "@/hooks/useSpokenAudio";
import { useSpokenReply } from "@/hooks/useSpokenReply";
import { playHaptic } from "@/lib/haptics";
import type { Dialogue, DialogueTurn } from "@/lib/learning/content";
import {
  type CompletedTurn,
  countRemainingTurns,
  listReplies,
  REPLY_MODES,
  type Reply,
  type ReplyMode,
  type TurnAnswer,
} from "@/lib/practice/role-play";
import { ReplyFeedback } from "./reply-feedback";
import { ReplyBuilder, ReplyPicker, SpokenReplyOptions } from "./reply-inputs";
import { TurnPrompt } from "./turn-prompt";

interface RolePlayTurnProps {
  dialogue: Dialogue;
  turn: DialogueTurn;
  turnIndex: number;
  /** Undefined in the first turn. */
  previousReply: Reply | undefined;
  mode: ReplyMode;
  onChangeMode: (mode: ReplyMode) => void;
  onComplete: (completedTurn: CompletedTurn) => void;
}

/** It holds the learner's answer, so each turn needs a new mount. */
export function RolePlayTurn({
  dialogue,
  turn,
  turnIndex,
  previousReply,
  mode,
  onChangeMode,
  onComplete,
}: RolePlayTurnProps) {
  const { t } = useTranslation();
  const { playItem } = useSpokenAudio();
  const getText = useContentText("dialogues");
  const { phrasesById } = useLearningContent();
  const [replies] = useState(() => listReplies(turn, phrasesById));
  const [answer, setAnswer] = useState<TurnAnswer>();
  const [hasMistake, setHasMistake] = useState(false);
  const spokenReply = useSpokenReply(replies, submitSpokenReply);
  const isRecorderIdle = spokenReply.recorder.phase === "idle";
  useAutoplay(turn.line);

  function submitAnswer(nextAnswer: TurnAnswer): void {
    setAnswer(nextAnswer);
    if (nextAnswer.reply?.isCorrect) playItem(nextAnswer.reply.phrase);
    else setHasMistake(true);
  }

  function submitSpokenReply(reply: Reply): void {
    // A slow score can arrive after the learner has changed to another mode.
    if (mode !== "say") return;
    playHaptic(reply.isCorrect ? "success" : "error");
    submitAnswer({ reply });
  }

  function dismissFeedback(): void {
    if (answer?.reply?.isCorrect) onComplete({ turn, reply: answer.reply, hasMistake });
    else setAnswer(undefined);
  }

  const ReplyInput = mode === "build" ? ReplyBuilder : ReplyPicker;
  return (
    <SessionFrame
      title={getText(dialogue.id, "title")}
      stepIndex={turnIndex}
      stepCount={turnIndex + countRemainingTurns(dialogue, turn.id)}
      footer={
        answer ? (
          <ReplyFeedback answer={answer} replies={replies} onContinue={dismissFeedback} />
        ) : (
          mode === "say" && <RecordingBar {...spokenReply} />
        )
      }
    >
      <TurnPrompt
        dialogue={dialogue}
        turn={turn}
        previousReply={previousReply}
        canPlay={isRecorderIdle}
      />
      <SegmentedControl
        label={t("practice.rolePlay.modeLabel")}
        options={REPLY_MODES.map((value) => ({
          value,
          label: t(`practice.rolePlay.modes.${value}`),
        }))}
        value={mode}
        onChange={(nextMode) => isRecorderIdle && !answer && onChangeMode(nextMode)}
      />
      {mode === "say" && !answer ? (
        <SpokenReplyOptions replies={replies} canPlay={isRecorderIdle} />
      ) : (
        <ReplyInput replies={replies} answer={answer} onAnswer={submitAnswer} />
      )}
    </SessionFrame>
  );
}
