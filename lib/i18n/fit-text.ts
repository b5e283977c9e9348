// A Hangul syllable is at most one em wide; digits and Latin letters are narrower.
const NARROW_CHARACTER_EMS = 0.65;
// Wrapping at spaces leaves part of each line empty.
const LINE_FILL_RATIO = 0.85;

interface FitLimits {
  width: number;
  minSize: number;
  maxSize: number;
  /** The size shrinks, down to `minSize`, to stay within this many lines. */
  lineCount: number;
}

export function measureEms(text: string): number {
  return [...text].reduce(
    (total, character) => total + (character < "\u1100" ? NARROW_CHARACTER_EMS : 1),
    0,
  );
}

/** Returns the largest font size at which no word of `text` has to break. */
export function fitFontSize(
  text: string,
  { width, minSize, maxSize, lineCount }: FitLimits,
): number {
  const longestWordEms = Math.max(...text.split(/\s+/).map(measureEms));
  const sizeForLines = (width * lineCount * LINE_FILL_RATIO) / measureEms(text);
  return Math.max(minSize, Math.floor(Math.min(maxSize, width / longestWordEms, sizeForLines)));
}
