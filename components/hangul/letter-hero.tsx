import { useWindowDimensions, View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { KoreanText, Text } from "@/components/ui/text";
import { useHeroColors } from "@/hooks/useHeroColors";
import type { Letter } from "@/lib/learning/content";
import { StrokeOrder } from "./stroke-order";

interface LetterHeroProps {
  letter: Letter;
  isStill: boolean;
  /** A change restarts the animation. */
  replayCount: number;
}

/** Extends through the padding of its ScreenScroll. */
export function LetterHero({ letter, isStill, replayCount }: LetterHeroProps) {
  const { backgroundColor, color } = useHeroColors();
  const { height } = useWindowDimensions();
  return (
    <View className="-mx-4 -mt-2 items-center px-4 pb-4" style={{ backgroundColor }}>
      {/* Fills the gap that overscroll opens under the header on iOS. */}
      <View className="absolute left-0 right-0" style={{ backgroundColor, height, top: -height }} />
      <StrokeOrder
        key={replayCount}
        letter={letter}
        size={Math.min(232, height * 0.3)}
        isStill={isStill}
      />
      <View className="flex-row items-center gap-3 self-stretch">
        <View className="flex-1">
          <Text variant="title" language="en" style={{ color }}>
            {letter.soundLabel}
          </Text>
          <KoreanText
            style={{ color }}
          >{`${letter.nameKo} · ${letter.nameRomanization}`}</KoreanText>
        </View>
        <PlayButton item={letter.sample} variant="card" />
      </View>
    </View>
  );
}
