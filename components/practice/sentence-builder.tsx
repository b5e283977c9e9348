import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { KoreanText, Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import type { WordTile } from "@/lib/practice/word-tiles";

interface TileButtonProps extends Omit<TouchableProps, "children"> {
  word: string;
}

function TileButton({ word, ...props }: TileButtonProps) {
  return (
    <Touchable
      haptic="selection"
      className="min-h-11 min-w-11 items-center justify-center rounded-button border-2 border-border bg-card px-3"
      {...props}
    >
      <KoreanText variant="label" size={19}>
        {word}
      </KoreanText>
    </Touchable>
  );
}

interface SentenceBuilderProps {
  tiles: WordTile[];
  /** Check is disabled until this many tiles are selected. */
  minTileCount: number;
  /** Ignores presses and hides Check. */
  isLocked: boolean;
  onSubmit: (selectedTiles: WordTile[]) => void;
}

export function SentenceBuilder({ tiles, minTileCount, isLocked, onSubmit }: SentenceBuilderProps) {
  const { t } = useTranslation();
  const [selectedTiles, setSelectedTiles] = useState<WordTile[]>([]);

  function toggleTile(tile: WordTile): void {
    if (isLocked) return;
    setSelectedTiles((current) =>
      current.includes(tile) ? current.filter((other) => other !== tile) : [...current, tile],
    );
  }

  return (
    <View className="gap-3">
      <View className="min-h-[68px] flex-row flex-wrap content-center gap-2 rounded-card bg-muted p-3">
        {selectedTiles.length === 0 && (
          <Text className="flex-1 text-center text-muted-foreground">
            {t("practice.sentences.hint")}
          </Text>
        )}
        {selectedTiles.map((tile) => (
          <TileButton
            key={tile.id}
            word={tile.word}
            aria-label={t("practice.sentences.removeWord", { word: tile.word })}
            onPress={() => toggleTile(tile)}
          />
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
            onPress={() => onSubmit(selectedTiles)}
          />
        </>
      )}
    </View>
  );
}
