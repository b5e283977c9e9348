import { useKeepAwake } from "expo-keep-awake";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Ear from "lucide-react-native/icons/ear";
import Mic from "lucide-react-native/icons/mic";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VoiceLabel } from "@/components/audio/voice-label";
import { FavoriteButton } from "@/components/phrases/favorite-button";
import { NoFavorites } from "@/components/phrases/no-favorites";
import { PhraseHeading } from "@/components/phrases/phrase-heading";
import { RomanizationSwitch } from "@/components/phrases/romanization";
import { SessionFrame } from "@/components/quiz/session-frame";
import { Card } from "@/components/ui/card";
import { ToggleChip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { type PhrasePlayer, usePhrasePlayer } from "@/hooks/usePhrasePlayer";
import { mergeClasses } from "@/lib/class-names";
import type { Phrase } from "@/lib/learning/content";
import type { PhraseSet } from "@/lib/phrases/phrase-sets";
import { usePhrasePreferencesStore } from "@/stores/phrase-preferences";
import { recordPractice } from "@/stores/practice-dates";
import { ShadowingControls } from "./shadowing-controls";
import { ShadowingSettings } from "./shadowing-settings";

const REPETITIONS_PER_ACTIVITY = 5;
const PHASE_ICONS = { paused: Play, playing: Ear, gap: Mic, finished: CircleCheck };

/** Playback stops when the display locks, and shadowing needs no touches. */
function DisplayWakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface ShadowingCardProps {
  phrase: Phrase;
  phase: PhrasePlayer["phase"];
}

function ShadowingCard({ phrase, phase }: ShadowingCardProps) {
  const { t } = useTranslation();
  return (
    <Card
      className={mergeClasses(
        "grow justify-between gap-3",
        phase === "gap" && "border-primary bg-soft",
      )}
    >
      <View className="flex-row items-center justify-center gap-2">
        <Icon icon={PHASE_ICONS[phase]} color="primary" size={18} />
        <Text variant="label" className="shrink text-primary">
          {t(`practice.shadowing.phases.${phase}`)}
        </Text>
      </View>
      <PhraseHeading phrase={phrase} />
      <VoiceLabel item={phrase} className="justify-center" />
    </Card>
  );
}

interface ShadowingProps {
  set: PhraseSet;
}

export function Shadowing({ set }: ShadowingProps) {
  const { t } = useTranslation();
  // A snapshot, so that removing a favorite does not shift the indexes.
  const [phrases] = useState(set.phrases);
  const [isLooping, setIsLooping] = useState(false);
  const { shadowingRate, shadowingGapSeconds } = usePhrasePreferencesStore();
  const repetitionCountRef = useRef(0);
  const player = usePhrasePlayer(phrases, {
    rate: shadowingRate,
    isLooping,
    gapMs: shadowingGapSeconds * 1000,
    onGapEnd() {
      repetitionCountRef.current += 1;
      const requiredCount = Math.min(REPETITIONS_PER_ACTIVITY, phrases.length);
      if (repetitionCountRef.current % requiredCount === 0) recordPractice();
    },
  });
  const phrase = phrases[player.index];

  if (!phrase) {
    return (
      <Screen>
        <ScreenHeader title={t("practice.activities.shadowing.title")} />
        <NoFavorites />
      </Screen>
    );
  }
  return (
    <>
      {player.isRunning && <DisplayWakeLock />}
      <SessionFrame
        title={set.title}
        stepIndex={player.index}
        stepCount={phrases.length}
        keepsContentMounted
        actions={<FavoriteButton phrase={phrase} />}
        footer={<ShadowingControls player={player} phraseCount={phrases.length} />}
      >
        <ShadowingCard phrase={phrase} phase={player.phase} />
        <View className="-my-1 flex-row flex-wrap justify-center gap-x-2">
          <ToggleChip
            icon={Repeat}
            label={t("phrases.loop")}
            isSelected={isLooping}
            onPress={() => setIsLooping(!isLooping)}
          />
          <RomanizationSwitch />
        </View>
        <ShadowingSettings />
      </SessionFrame>
    </>
  );
}
