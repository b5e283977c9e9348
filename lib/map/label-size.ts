import type { Size } from "./projection";

export const LABEL_FONT_SIZE = 11;
export const MAX_LABEL_LINE_COUNT = 4;
// The line height of Thai and Nepali, which are the tallest scripts.
const LINE_HEIGHT = 18;
const PADDING: Size = { width: 14, height: 6 };
const MAX_LINE_WIDTH = 150;
// A label takes the narrowest width at which its words stay whole on two lines.
const NARROW_LINE_WIDTHS = [108, 128];
// Japanese and Chinese wrap at any character, so a narrow label would split a word.
const KANA_OR_HAN_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/;

function estimateCharacterEms(character: string): number {
  if (/[ .,'’ijlI]/.test(character)) return 0.3;
  if (/[\u2e80-\uffefmwMWжмфшщыюЖМФШЩЫЮ]/.test(character)) return 1;
  return character === character.toLowerCase() ? 0.62 : 0.76;
}

function estimateTextWidth(text: string): number {
  const ems = [...text].reduce((total, character) => total + estimateCharacterEms(character), 0);
  return Math.ceil(ems * LABEL_FONT_SIZE);
}

function countLines(words: string[], lineWidth: number): number {
  const lines: string[] = [];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateTextWidth(extendedLine) <= lineWidth)
      lines.splice(-1, 1, extendedLine);
    else lines.push(word);
  }
  return lines.reduce((count, line) => count + Math.ceil(estimateTextWidth(line) / lineWidth), 0);
}

/** Returns a size that holds `label`. A marker's frame is fixed before its text is laid out. */
export function estimateLabelSize(label: string): Size {
  const words = label.replaceAll("-", "- ").split(" ");
  const longestWordWidth = Math.max(...words.map(estimateTextWidth));
  const narrowWidths = KANA_OR_HAN_PATTERN.test(label) ? [] : NARROW_LINE_WIDTHS;
  const wrapWidth =
    narrowWidths.find((width) => width >= longestWordWidth && countLines(words, width) <= 2) ??
    MAX_LINE_WIDTH;
  // The extra em allows for a system font that is wider than the estimate.
  const lineWidth = Math.min(wrapWidth, estimateTextWidth(label) + LABEL_FONT_SIZE);
  const lineCount = Math.min(countLines(words, lineWidth), MAX_LABEL_LINE_COUNT);
  return { width: lineWidth + PADDING.width, height: lineCount * LINE_HEIGHT + PADDING.height };
}
