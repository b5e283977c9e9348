import { useMemo } from "react";
import { createTextLookup, type GetText, type TextDomain } from "@/lib/i18n/content-text";
import { selectActivePack, useContentPackStore } from "@/stores/content-pack";
import { useLanguage } from "./useLanguage";

export function useContentText(domain: TextDomain): GetText {
  const language = useLanguage();
  const pack = useContentPackStore(selectActivePack);
  return useMemo(() => {
    const downloadedTable = pack?.texts[domain];
    if (pack?.language === language) return createTextLookup(domain, language, downloadedTable);
    // Until the pack is downloaded in `language`, its new records have text only in its own.
    const getBundledText = createTextLookup(domain, language);
    return (recordId, field) =>
      getBundledText(recordId, field) || (downloadedTable?.[recordId]?.[field] ?? "");
  }, [domain, language, pack]);
}
