import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { VoiceLabel } from "@/components/audio/voice-label";
import { ResultScreen } from "@/components/quiz/result-screen";
import { Section } from "@/components/ui/section";
import { useContentText } from "@/hooks/useContentText";
import type { Dialogue } from "@/lib/learning/content";
import { calculateScore } from "@/lib/learning/quiz";
import { getExerciseId } from "@/lib/practice/activities";
import { type CompletedTurn, findTurn, type ReplyMode } from "@/lib/practice/role-play";
import { recordResult } from "@/stores/progress";
import { RolePlayTurn } from "./role-play-turn";
import { SpeechBubble } from "./speech-bubble";

function countCorrectTurns(turns: CompletedTurn[]): number {
  return turns.filter(({ hasMistake }) => !hasMistake).length;
}

interface RolePlayProps {
  dialogue: Dialogue;
}

export function RolePlay(props: RolePlayProps) {
  const { t } = useTranslation();
  const getText = useContentText("dialogues");
  // A snapshot, because a content download can replace the dialogue's turns.
  const [dialogue] = useState(props.dialogue);
  const [mode, setMode] = useState<ReplyMode>("pick");
  const [completedTurns, setCompletedTurns] = useState<CompletedTurn[]>([]);
  const lastTurn = completedTurns.at(-1);
  const currentTurn = findTurn(
    dialogue,
    lastTurn ? lastTurn.reply.nextTurnId : dialogue.startTurnId,
  );

  function completeTurn(completedTurn: CompletedTurn): void {
    const turns = [...completedTurns, completedTurn];
    setCompletedTurns(turns);
    if (completedTurn.reply.nextTurnId !== null) return;
    recordResult({
      itemId: getExerciseId("role-play", dialogue.situationId),
      kind: "exercise",
      score: calculateScore(countCorrectTurns(turns), turns.length),
    });
  }

  if (currentTurn) {
    return (
      <RolePlayTurn
        key={currentTurn.id}
        dialogue={dialogue}
        turn={currentTurn}
        turnIndex={completedTurns.length}
        previousReply={lastTurn?.reply}
        mode={mode}
        onChangeMode={setMode}
        onComplete={completeTurn}
      />
    );
  }
  return (
    <ResultScreen
      title={getText(dialogue.id, "title")}
      correctCount={countCorrectTurns(completedTurns)}
      questionCount={completedTurns.length}
      onRetry={() => setCompletedTurns([])}
    >
      <Section title={t("practice.rolePlay.transcript")}>
        {completedTurns.map(({ turn, reply }) => (
          <Fragment key={turn.id}>
            <SpeechBubble item={turn.line} partnerName={getText(dialogue.id, "partner")} />
            <SpeechBubble item={reply.phrase} />
          </Fragment>
        ))}
        {lastTurn && <VoiceLabel item={lastTurn.turn.line} />}
      </Section>
    </ResultScreen>
  );
}
