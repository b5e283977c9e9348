import { z } from "zod";

export const CODE_LENGTH = 6;

const DEVANAGARI_AND_THAI_DIGITS = "०१२३४५६७८९๐๑๒๓๔๕๖๗๘๙";
const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Catches typing mistakes without a request. The server validates and normalizes the address. */
export const emailSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/);

/** Extracts the code's digits from typed text in any numerals, or from a pasted email. */
export function parseCode(text: string): string {
  const asciiText = text
    .normalize("NFKC")
    .replace(/[०-९๐-๙]/g, (digit) => String(DEVANAGARI_AND_THAI_DIGITS.indexOf(digit) % 10));
  const digits = WHOLE_CODE_PATTERN.exec(asciiText)?.[0] ?? asciiText.replace(/\D/g, "");
  return digits.slice(0, CODE_LENGTH);
}
