function getRelativeLuminance(hexColor: string): number {
  const readChannel = (offset: number): number => {
    const value = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#rrggbb` colors. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const first = getRelativeLuminance(firstColor) + 0.05;
  const second = getRelativeLuminance(secondColor) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}
