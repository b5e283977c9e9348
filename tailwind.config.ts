import type { Config } from "tailwindcss";
import { getTailwindColors } from "./lib/color-theme/css-variables";

export default {
  darkMode: "class",
  content: { relative: true, files: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  theme: {
    colors: { transparent: "transparent", ...getTailwindColors() },
    extend: { borderRadius: { button: "14px", card: "16px", hero: "20px" } },
  },
} satisfies Config;
