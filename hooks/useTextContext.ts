import { useTranslation } from "react-i18next";
import type { TextContext } from "@/lib/trips/wording";
import { useFormatters } from "./useFormatters";

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  return { t, ...useFormatters() };
}
