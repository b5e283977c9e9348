import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useTranslation } from "react-i18next";
import { BottomBar } from "@/components/ui/bottom-bar";
import { IconButton } from "@/components/ui/icon-button";
import type { PhrasePlayer } from "@/hooks/usePhrasePlayer";

interface ShadowingControlsProps {
  player: PhrasePlayer;
  phraseCount: number;
}

export function ShadowingControls({ player, phraseCount }: ShadowingControlsProps) {
  const { t } = useTranslation();
  const { index, isRunning, seekTo } = player;
  return (
    <BottomBar className="items-center justify-center gap-8">
      <IconButton
        variant="soft"
        icon={SkipBack}
        label={t("practice.shadowing.previous")}
        disabled={index === 0}
        className="h-12 w-12"
        onPress={() => seekTo(index - 1)}
      />
      <IconButton
        variant="primary"
        haptic="impact"
        icon={isRunning ? Pause : Play}
        iconSize={28}
        isFilled
        label={isRunning ? t("practice.shadowing.pause") : t("practice.shadowing.play")}
        className="h-16 w-16"
        onPress={player.togglePlayback}
      />
      <IconButton
        variant="soft"
        icon={SkipForward}
        label={t("practice.shadowing.next")}
        disabled={index === phraseCount - 1}
        className="h-12 w-12"
        onPress={() => seekTo(index + 1)}
      />
    </BottomBar>
  );
}
