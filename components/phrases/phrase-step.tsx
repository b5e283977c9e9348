import Maximize from "lucide-react-native/icons/maximize";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SessionFrame } from "@/components/quiz/session-frame";
import { Button } from "@/components/ui/button";
import { Chip, ToggleChip } from "@/components/ui/chip";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { usePhrasePlayer } from "@/hooks/usePhrasePlayer";
import { useScoredRecorder } from "@/hooks/useScoredRecorder";
import { useSheet } from "@/hooks/useSheet";
import type { Phrase } from "@/lib/learning/content";
import { SLOW_RATE } from "@/lib/practice/activities";
import { recordResult } from "@/stores/progress";
import { ComparisonCard } from "./comparison-card";
import { FavoriteButton } from "./favorite-button";
import { PhraseHeading } from "./phrase-heading";
import { PhraseNotes } from "./phrase-notes";
import { RecordingBar } from "./recording-bar";
import { ShowPhraseCard } from "./show-phrase-card";

const LOOP_GAP_MS = 1_500;

export interface PlaybackSettings {
  isSlow: boolean;
  isLooping: boolean;
}

interface PhraseStepProps {
  title: string;
  stepIndex: number;
  stepCount: number;
  phrase: Phrase;
  settings: PlaybackSettings;
  onChangeSettings: (settings: PlaybackSettings) => void;
  nextLabel: string;
  onNext: () => void;
}

/** Listen, record and score. It holds the recording, so each phrase needs a new mount. */
export function PhraseStep({
  phrase,
  settings: { isSlow, isLooping },
  onChangeSettings,
  nextLabel,
  onNext,
  ...frameProps
}: PhraseStepProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isCompact } = useLayoutSize();
  const fullScreenCard = useSheet();
  const player = usePhrasePlayer([phrase], {
    rate: isSlow ? SLOW_RATE : 1,
    isLooping,
    gapMs: isLooping ? LOOP_GAP_MS : 0,
  });
  const recorder = useScoredRecorder([phrase.id], ([result]) => {
    if (result) recordResult({ itemId: phrase.id, kind: "phrase", score: result.score });
  });
  const isRecorderIdle = recorder.phase === "idle";

  function startRecording(): void {
    player.pausePlayback();
    recorder.startRecording();
  }

  return (
    <SessionFrame
      {...frameProps}
      actions={<FavoriteButton phrase={phrase} />}
      footer={
        <RecordingBar recorder={{ ...recorder, startRecording }}>
          <Button
            variant={recorder.scores ? "primary" : "soft"}
            label={nextLabel}
            disabled={!isRecorderIdle}
            layoutClassName="flex-1"
            onPress={onNext}
          />
        </RecordingBar>
      }
    >
      <PhraseHeading phrase={phrase} />
      <View className="-my-1 flex-row flex-wrap justify-center gap-x-2">
        <ToggleChip
          label={`${formatNumber(SLOW_RATE, 2)}×`}
          isSelected={isSlow}
          onPress={() => onChangeSettings({ isSlow: !isSlow, isLooping })}
        />
        <ToggleChip
          icon={isCompact ? undefined : Repeat}
          label={t("phrases.loop")}
          isSelected={isLooping}
          onPress={() => onChangeSettings({ isSlow, isLooping: !isLooping })}
        />
        <Chip
          icon={isCompact ? undefined : Maximize}
          label={t("phrases.show")}
          disabled={!isRecorderIdle}
          onPress={fullScreenCard.open}
        />
      </View>
      <ComparisonCard phrase={phrase} player={player} recorder={recorder} />
      <PhraseNotes phrase={phrase} canPlay={isRecorderIdle} />
      <ShowPhraseCard phrase={phrase} {...fullScreenCard.props} />
    </SessionFrame>
  );
}
