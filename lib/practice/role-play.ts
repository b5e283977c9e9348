import type { Dialogue, DialogueChoice, DialogueTurn, Phrase } from "@/lib/learning/content";
import { shuffleItems } from "@/lib/learning/shuffle";
import { MIN_MATCH_SCORE } from "@/lib/recording/match-grade";

export const REPLY_MODES = ["pick", "build", "say"] as const;

export type ReplyMode = (typeof REPLY_MODES)[number];
export type Reply = DialogueChoice & { phrase: Phrase };

export interface TurnAnswer {
  /** Undefined for a built sentence that is none of the turn's replies. */
  reply: Reply | undefined;
}

export interface CompletedTurn {
  turn: DialogueTurn;
  reply: Extract<Reply, { isCorrect: true }>;
  hasMistake: boolean;
}

export function findDialogue(dialogues: Dialogue[], setId: string): Dialogue | undefined {
  return dialogues.find(({ situationId }) => situationId === setId);
}

export function findTurn(dialogue: Dialogue, turnId: string | null): DialogueTurn | undefined {
  return dialogue.turns.find(({ id }) => id === turnId);
}

/** Returns the replies in random order; the content lists the correct ones first. */
export function listReplies(turn: DialogueTurn, phrasesById: ReadonlyMap<string, Phrase>): Reply[] {
  return shuffleItems(turn.choices).flatMap((choice) => {
    const phrase = phrasesById.get(choice.phraseId);
    return phrase ? { ...choice, phrase } : [];
  });
}

/** Returns the length of the longest branch that starts at `turnId`. */
export function countRemainingTurns(dialogue: Dialogue, turnId: string | null): number {
  const turn = findTurn(dialogue, turnId);
  if (!turn) return 0;
  const branchLengths = turn.choices.map((choice) =>
    choice.isCorrect ? countRemainingTurns(dialogue, choice.nextTurnId) : 0,
  );
  return 1 + Math.max(...branchLengths);
}

/** `scores` holds one recording's score against each of `replies`, by index. */
export function findSpokenReply(replies: Reply[], scores: number[]): Reply | undefined {
  const bestScore = Math.max(...scores);
  return bestScore >= MIN_MATCH_SCORE ? replies[scores.indexOf(bestScore)] : undefined;
}
