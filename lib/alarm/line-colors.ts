import { getContrastRatio } from "@/lib/color-theme/contrast";

const MIN_TEXT_CONTRAST = 4.5;
const WHITE = "#ffffff";
// The theme's near-black falls below MIN_TEXT_CONTRAST on mid-tones where white does too.
const BLACK = "#000000";

export function getLineTextColor(lineColor: string): string {
  return getContrastRatio(lineColor, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}
