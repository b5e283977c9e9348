import type { SpokenItem } from "@/lib/learning/content";
import { shuffleItems } from "@/lib/learning/shuffle";

export interface WordTile {
  id: string;
  word: string;
}

/** Omits punctuation, which would reveal the last word. */
export function listWords({ ko }: SpokenItem): string[] {
  return ko.match(/[가-힣]+/g) ?? [];
}

export function matchesPhrase(tiles: WordTile[], phrase: SpokenItem): boolean {
  return tiles.map(({ word }) => word).join(" ") === listWords(phrase).join(" ");
}

/** Returns the fewest tiles that can build any one of `phrases`, never in a phrase's own order. */
export function createWordTiles(phrases: SpokenItem[]): WordTile[] {
  const tilesById = new Map<string, WordTile>();
  for (const words of phrases.map(listWords)) {
    for (const [index, word] of words.entries()) {
      const occurrenceIndex = words.slice(0, index).filter((other) => other === word).length;
      const id = `${word}-${occurrenceIndex}`;
      tilesById.set(id, { id, word });
    }
  }
  const tiles = shuffleItems([...tilesById.values()]);
  const isSolved = phrases.some((phrase) => matchesPhrase(tiles, phrase));
  return isSolved ? [...tiles.slice(1), ...tiles.slice(0, 1)] : tiles;
}
