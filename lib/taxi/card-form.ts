import { z } from "zod";
import { MAX_CARD_FIELD_LENGTH } from "./taxi-card";

// Text copied from a booking has line breaks, and from a Mac it can have decomposed Hangul.
const pastedText = z
  .string()
  .normalize("NFC")
  .overwrite((text) => text.replace(/\s+/g, " ").trim())
  .max(MAX_CARD_FIELD_LENGTH);

export const cardFormSchema = z
  .object({ addressKo: pastedText, nameKo: pastedText, dropOff: pastedText })
  .refine(({ addressKo, nameKo }) => addressKo !== "" || nameKo !== "", { path: ["addressKo"] });

export type CardFormValues = z.infer<typeof cardFormSchema>;
