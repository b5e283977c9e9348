export const COLOR_THEMES = ["celadon", "persimmon", "blossom", "indigo"] as const;
export const COLOR_MODES = ["system", "light", "dark"] as const;

export type ColorTheme = (typeof COLOR_THEMES)[number];
export type ColorScheme = "light" | "dark";

const FIXED_COLORS = {
  white: "#ffffff",
  black: "#0a0a0b",
  star: "#f59e0b",
  taxi: "#fde047",
  taxiForeground: "#18181b",
};

const NEUTRAL_COLORS = {
  light: {
    card: "#ffffff",
    foreground: "#0a0a0b",
    muted: "#eef0f1",
    mutedForeground: "#62626b",
    border: "#e4e4e7",
    primaryForeground: "#ffffff",
    success: "#157a3b",
    successSoft: "#dcfce7",
    warning: "#a84d08",
    warningSoft: "#fef3c7",
    danger: "#b91c1c",
    dangerSoft: "#fee2e2",
    inverse: "#18181b",
    inverseForeground: "#fafafa",
  },
  dark: {
    foreground: "#fafafa",
    mutedForeground: "#a1a1aa",
    success: "#4ade80",
    successSoft: "#10301d",
    warning: "#fbbf24",
    warningSoft: "#36280a",
    danger: "#fca5a5",
    dangerSoft: "#3d1616",
    inverse: "#f4f4f5",
    inverseForeground: "#18181b",
  },
};

const THEME_COLORS = {
  celadon: {
    light: { primary: "#0f766e", soft: "#dff3ef", background: "#f8fbfa" },
    dark: {
      primary: "#5eead4",
      primaryForeground: "#042f2e",
      soft: "#12302d",
      background: "#0a0f0e",
      card: "#151a19",
      muted: "#1e2423",
      border: "#323a38",
    },
  },
  persimmon: {
    light: { primary: "#c2410c", soft: "#ffedd5", background: "#fffaf5" },
    dark: {
      primary: "#fdba74",
      primaryForeground: "#431407",
      soft: "#38220f",
      background: "#100c09",
      card: "#1b1714",
      muted: "#26211d",
      border: "#3d362f",
    },
  },
  blossom: {
    light: { primary: "#be185d", soft: "#fce7f3", background: "#fff8fb" },
    dark: {
      primary: "#f9a8d4",
      primaryForeground: "#500724",
      soft: "#391a2a",
      background: "#100a0d",
      card: "#1b1518",
      muted: "#261f23",
      border: "#3e3339",
    },
  },
  indigo: {
    light: { primary: "#1d4ed8", soft: "#e0eaff", background: "#f8faff" },
    dark: {
      primary: "#a5c0fd",
      primaryForeground: "#14214d",
      soft: "#1a2544",
      background: "#0a0c12",
      card: "#15181f",
      muted: "#1e222b",
      border: "#343947",
    },
  },
};

function mergeColors(theme: ColorTheme) {
  return {
    light: { ...FIXED_COLORS, ...NEUTRAL_COLORS.light, ...THEME_COLORS[theme].light },
    dark: { ...FIXED_COLORS, ...NEUTRAL_COLORS.dark, ...THEME_COLORS[theme].dark },
  };
}

export type ThemeColors = ReturnType<typeof mergeColors>["light"];
export type ColorToken = keyof ThemeColors;

export const PALETTES: Record<ColorTheme, Record<ColorScheme, ThemeColors>> = {
  celadon: mergeColors("celadon"),
  persimmon: mergeColors("persimmon"),
  blossom: mergeColors("blossom"),
  indigo: mergeColors("indigo"),
};
