import Square from "lucide-react-native/icons/square";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { useSpokenAudio } from "@/hooks/useSpokenAudio";
import type { SpokenItem } from "@/lib/learning/content";

const SIZES = {
  regular: { className: "h-11 w-11", playIconSize: 22, stopIconSize: 16 },
  large: { className: "h-20 w-20", playIconSize: 36, stopIconSize: 26 },
};

interface PlayButtonProps extends Pick<IconButtonProps, "variant" | "layoutClassName"> {
  item: SpokenItem;
  size?: keyof typeof SIZES;
  /** Replaces the accessible name, which by default reveals the Korean text. */
  label?: string;
}

export function PlayButton({
  item,
  size = "regular",
  variant = "soft",
  label,
  layoutClassName,
}: PlayButtonProps) {
  const { t } = useTranslation();
  const { playItem, stopPlayback, playingId } = useSpokenAudio();
  const isPlaying = playingId === item.id;
  const { className, playIconSize, stopIconSize } = SIZES[size];
  return (
    <IconButton
      icon={isPlaying ? Square : Volume2}
      iconSize={isPlaying ? stopIconSize : playIconSize}
      isFilled={isPlaying}
      label={isPlaying ? t("audio.stop") : (label ?? t("audio.play", { text: item.ko }))}
      variant={variant}
      className={className}
      layoutClassName={layoutClassName}
      onPress={isPlaying ? stopPlayback : () => playItem(item)}
    />
  );
}
