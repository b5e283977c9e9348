// Wrapping at spaces leaves part of each further line empty.
const LINE_FILL_RATIO = 0.75;

interface FitLimits {
  width: number;
  minSize: number;
  maxSize: number;
  /** The size shrinks, down to `minSize`, to stay within this many lines. */
  lineCount: number;
}

function getCharacterEms(character: string): number {
  if (/[ ,.!]/.test(character)) return 0.3;
  if (/[0-9?()-]/.test(character)) return 0.68;
  return /[가-힣]/.test(character) ? 0.88 : 1;
}

/** Returns an upper bound of the width of `text` in Pretendard Bold. */
export function measureEms(text: string): number {
  return [...text].reduce((total, character) => total + getCharacterEms(character), 0);
}

/** Returns the largest font size at which no word of `text` has to break. */
export function fitFontSize(
  text: string,
  { width, minSize, maxSize, lineCount }: FitLimits,
): number {
  const longestWordEms = Math.max(...text.split(/\s+/).map(measureEms));
  const sizeForLines = (width * (1 + (lineCount - 1) * LINE_FILL_RATIO)) / measureEms(text);
  return Math.max(minSize, Math.floor(Math.min(maxSize, width / longestWordEms, sizeForLines)));
}
