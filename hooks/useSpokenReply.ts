import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCause } from "@/lib/api/error-cause";
import { findSpokenReply, type Reply } from "@/lib/practice/role-play";
import { type ScoredRecorder, useScoredRecorder } from "./useScoredRecorder";

interface SpokenReply {
  recorder: ScoredRecorder;
  /** Why the latest recording selected no reply. */
  retryMessage?: string;
}

/** Calls `onReply` with the one of `replies` that a recording matches best. */
export function useSpokenReply(replies: Reply[], onReply: (reply: Reply) => void): SpokenReply {
  const { t } = useTranslation();
  const recorder = useScoredRecorder(replies.map(({ phraseId }) => phraseId));
  const { scores, error } = recorder;
  const spokenReply = findSpokenReply(replies, scores?.map(({ score }) => score) ?? []);
  const submitReply = useEffectEvent(onReply);

  useEffect(() => {
    if (spokenReply) submitReply(spokenReply);
  }, [spokenReply]);

  function getRetryMessage(): string | undefined {
    if (!error) return scores && !spokenReply ? t("practice.rolePlay.noMatch") : undefined;
    const cause = getErrorCause(error);
    return t(cause === "offline" ? "practice.rolePlay.offline" : `common.errors.${cause}.message`);
  }

  return { recorder, retryMessage: getRetryMessage() };
}
