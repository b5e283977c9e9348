import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn, LinearTransition } from "react-native-reanimated";
import { CHOICE_STATUS_CLASSES } from "@/components/quiz/choice-status";
import { Button } from "@/components/ui/button";
import { KoreanText, Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { mergeClasses } from "@/lib/class-names";
import type { WordTile } from "@/lib/practice/word-tiles";

const TRANSITION_DURATION_MS = 150;

interface TileButtonProps extends Omit<TouchableProps, "children"> {
  word: string;
}

/** A disabled tile is an empty slot of the same size. */
function TileButton({ word, ...props }: TileButtonProps) {
  return (
    <Touchable
      haptic="selection"
      className={mergeClasses(
        "min-h-11 min-w-11 items-center justify-center rounded-button border-2 border-border px-3",
        props.disabled ? "bg-border" : "bg-card",
      )}
      {...props}
    >
      <KoreanText variant="label" size={19} style={{ opacity: props.disabled ? 0 : 1 }}>
        {word}
      </KoreanText>
    </Touchable>
  );
}

interface SentenceBuilderProps {
  tiles: WordTile[];
  /** Check is disabled until this many tiles are selected. */
  minTileCount: number;
  /** Undefined until the sentence is checked. A value locks the tiles and hides Check. */
  isCorrect: boolean | undefined;
  onSubmit: (selectedTiles: WordTile[]) => void;
}

/** The end of a SessionFrame's body, where Check moves to the bottom of the screen. */
export function SentenceBuilder({
  tiles,
  minTileCount,
  isCorrect,
  onSubmit,
}: SentenceBuilderProps) {
  const { t } = useTranslation();
  const [selectedTiles, setSelectedTiles] = useState<WordTile[]>([]);
  const isLocked = isCorrect !== undefined;

  function toggleTile(tile: WordTile): void {
    if (isLocked) return;
    setSelectedTiles((current) =>
      current.includes(tile) ? current.filter((other) => other !== tile) : [...current, tile],
    );
  }

  return (
    <>
      <View
        className={mergeClasses(
          "min-h-[68px] flex-row flex-wrap content-center gap-2 rounded-card border-2 p-2.5",
          isLocked
            ? CHOICE_STATUS_CLASSES[isCorrect ? "correct" : "incorrect"]
            : "border-muted bg-muted",
        )}
      >
        {selectedTiles.length === 0 && (
          <Text className="flex-1 text-center text-muted-foreground">
            {t("practice.sentences.hint")}
          </Text>
        )}
        {selectedTiles.map((tile) => (
          <Animated.View
            key={tile.id}
            entering={FadeIn.duration(TRANSITION_DURATION_MS)}
            layout={LinearTransition.duration(TRANSITION_DURATION_MS)}
          >
            <TileButton
              word={tile.word}
              aria-label={t("practice.sentences.removeWord", { word: tile.word })}
              onPress={() => toggleTile(tile)}
            />
          </Animated.View>
        ))}
      </View>
      {!isLocked && (
        <>
          <View className="flex-row flex-wrap justify-center gap-2">
            {tiles.map((tile) => (
              <TileButton
                key={tile.id}
                word={tile.word}
                accessibilityLanguage="ko"
                disabled={selectedTiles.includes(tile)}
                onPress={() => toggleTile(tile)}
              />
            ))}
          </View>
          <Button
            label={t("hangul.quiz.check")}
            disabled={selectedTiles.length < minTileCount}
            layoutClassName="mt-auto"
            onPress={() => onSubmit(selectedTiles)}
          />
        </>
      )}
    </>
  );
}
