import { useKeepAwake } from "expo-keep-awake";
import Repeat from "lucide-react-native/icons/repeat";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FavoriteButton } from "@/components/phrases/favorite-button";
import { NoFavorites } from "@/components/phrases/no-favorites";
import { RomanizationSwitch } from "@/components/phrases/romanization";
import { SessionFrame } from "@/components/quiz/session-frame";
import { ToggleChip } from "@/components/ui/chip";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { usePhrasePlayer } from "@/hooks/usePhrasePlayer";
import type { PhraseSet } from "@/lib/phrases/phrase-sets";
import { usePhrasePreferencesStore } from "@/stores/phrase-preferences";
import { recordPractice } from "@/stores/practice-dates";
import { ShadowingCard } from "./shadowing-card";
import { ShadowingControls } from "./shadowing-controls";
import { ShadowingSettings } from "./shadowing-settings";

const REPETITIONS_PER_ACTIVITY = 5;

/** Playback stops when the display locks, and shadowing needs no touches. */
function DisplayWakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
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
  const gapMs = shadowingGapSeconds * 1000;
  const repetitionCountRef = useRef(0);
  const player = usePhrasePlayer(phrases, {
    rate: shadowingRate,
    isLooping,
    gapMs,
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
        <ShadowingCard phrase={phrase} phase={player.phase} gapMs={gapMs} />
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
