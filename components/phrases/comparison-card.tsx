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
import { WAVEFORM_BAR_COUNT } from "@/lib/recording/levels";
import { ClipRow } from "./clip-row";
import { ScoreSummary } from "./score-summary";

const ATTEMPT_SOUND_ID = "attempt";
const FULL_DURATION = { startFraction: 0, endFraction: 1 };
const FLAT_WAVEFORM = { peaks: Array<number>(WAVEFORM_BAR_COUNT).fill(0), ...FULL_DURATION };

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
        waveform={peaks && { peaks, ...FULL_DURATION }}
        color="mutedForeground"
        isPlaying={isOriginalPlaying}
        disabled={phase !== "idle"}
        onToggle={isOriginalPlaying ? player.pausePlayback : player.togglePlayback}
      />
      <ClipRow
        soundId={ATTEMPT_SOUND_ID}
        title={t("phrases.clips.attempt")}
        playLabel={t("phrases.clips.playAttempt")}
        waveform={recording?.waveform ?? FLAT_WAVEFORM}
        color="primary"
        isPlaying={isAttemptPlaying}
        disabled={!recording}
        onToggle={isAttemptPlaying ? stopPlayback : playAttempt}
      />
      {recording ? (
        <Button
          variant="soft"
          size="small"
          icon={Ear}
          label={t("phrases.clips.playBoth")}
          onPress={playBoth}
        />
      ) : (
        <Text variant="caption" className="text-muted-foreground">
          {phase === "recording" ? t("phrases.recording.speakNow") : t("phrases.recording.hint")}
        </Text>
      )}
    </Card>
  );
}
