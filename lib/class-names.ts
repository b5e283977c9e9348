import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: ["button", "card", "hero"] } },
});

export function mergeClasses(...values: ClassValue[]): string {
  return mergeTailwindClasses(clsx(values));
}
