import { PALETTES, type ThemeColors } from "./tokens";

function toKebabCase(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Maps each token to a Tailwind color: `mutedForeground` becomes `text-muted-foreground`. */
export function getTailwindColors(): Record<string, string> {
  const names = Object.keys(PALETTES.celadon.light).map(toKebabCase);
  return Object.fromEntries(names.map((name) => [name, `var(--${name})`]));
}

export function getCssVariables(colors: ThemeColors): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--${toKebabCase(token)}`, color]),
  );
}
