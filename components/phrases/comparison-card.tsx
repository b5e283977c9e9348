import Ear from "lucide-react-native/icons/ear";
import { useTranslation } from "react-i18next";
import { VoiceLabel } from "@/components/audio/voice-label";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { PhrasePlayer } from "@/hooks/usePhrasePlayer";
import type { ScoredRecorder } from "@/hooks/useScoredRecorder";
import { useSpokenAudio } from "@/hooks/useSpokenAudio";
import { useVoice } from "@/hooks/useVoice";
import type { Phrase } from "@/lib/learning/content";
import { ClipRow } from "./clip-row";
import { ScoreSummary } from "./score-summary";

const ATTEMPT_SOUND_ID = "attempt";

interface ComparisonCardProps {
  phrase: Phrase;
  player: PhrasePlayer;
  recorder: ScoredRecorder;
}

export function ComparisonCard({ phrase, player, recorder }: ComparisonCardProps) {
  const { t } = useTranslation();
  const { playItem, playFile, stopPlayback, playingId } = useSpokenAudio();
  const { peaks } = useVoice(phrase);
  const { recording, phase } = recorder;
  const isOriginalPlaying = player.isRunning || playingId === phrase.id;
  const isAttemptPlaying = playingId === ATTEMPT_SOUND_ID;

  function playAttempt(): void {
    if (recording) playFile({ id: ATTEMPT_SOUND_ID, uri: recording.uri });
  }

  async function playBoth(): Promise<void> {
    if ((await playItem(phrase)) === "ended") playAttempt();
  }

  return (
    <Card className="gap-3">
      <ScoreSummary phraseId={phrase.id} recorder={recorder} />
      <ClipRow
        soundId={phrase.id}
        title={t("phrases.clips.original")}
        caption={<VoiceLabel item={phrase} className="shrink" />}
        playLabel={t("phrases.clips.playOriginal")}
        peaks={peaks}
        color="mutedForeground"
        isPlaying={isOriginalPlaying}
        disabled={phase !== "idle"}
        onToggle={isOriginalPlaying ? player.pausePlayback : player.togglePlayback}
      />
      {recording ? (
        <>
          <ClipRow
            soundId={ATTEMPT_SOUND_ID}
            title={t("phrases.clips.attempt")}
            playLabel={t("phrases.clips.playAttempt")}
            peaks={recording.peaks}
            color="primary"
            isPlaying={isAttemptPlaying}
            onToggle={isAttemptPlaying ? stopPlayback : playAttempt}
          />
          <Button
            variant="soft"
            size="small"
            icon={Ear}
            label={t("phrases.clips.playBoth")}
            onPress={playBoth}
          />
        </>
      ) : (
        <Text variant="caption" className="text-muted-foreground">
          {phase === "recording" ? t("phrases.recording.speakNow") : t("phrases.recording.hint")}
        </Text>
      )}
    </Card>
  );
}
