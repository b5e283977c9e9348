import CircleCheck from "lucide-react-native/icons/circle-check";
import Ear from "lucide-react-native/icons/ear";
import Mic from "lucide-react-native/icons/mic";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VoiceLabel } from "@/components/audio/voice-label";
import { PhraseHeading } from "@/components/phrases/phrase-heading";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { PhrasePlayer } from "@/hooks/usePhrasePlayer";
import { mergeClasses } from "@/lib/class-names";
import type { Phrase } from "@/lib/learning/content";
import { GapCountdown } from "./gap-countdown";

const PHASE_ICONS = { paused: Play, playing: Ear, gap: Mic, finished: CircleCheck };

interface ShadowingCardProps {
  phrase: Phrase;
  phase: PhrasePlayer["phase"];
  gapMs: number;
}

export function ShadowingCard({ phrase, phase, gapMs }: ShadowingCardProps) {
  const { t } = useTranslation();
  return (
    <Card
      className={mergeClasses(
        "grow justify-between gap-3 overflow-hidden",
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
      {phase === "gap" && <GapCountdown durationMs={gapMs} />}
    </Card>
  );
}
