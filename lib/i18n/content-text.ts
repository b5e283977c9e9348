import { FALLBACK_LANGUAGE, type Language } from "./languages";

export type TextDomain = "lessons" | "phrases" | "dialogues" | "help" | "themes" | "routes";

/** The shape of every file under content/text: record id, then field, then text. */
export type TextTable = Record<string, Record<string, string>>;

/** Returns the text of `field`, or an empty string when the record has no such field. */
export type GetText = (recordId: string, field: string) => string;

const textFiles = require.context(
  "../../content/text",
  true,
  /\/(lessons|phrases|dialogues|help|themes|routes)\.json$/,
);
const textFilePaths = new Set(textFiles.keys());

function loadTextTable(domain: TextDomain, language: Language): TextTable {
  const path = `./${language}/${domain}.json`;
  return textFilePaths.has(path) ? textFiles(path) : {};
}

/** Looks text up in `downloadedTable`, then in the bundled language, then in bundled English. */
export function createTextLookup(
  domain: TextDomain,
  language: Language,
  downloadedTable: TextTable = {},
): GetText {
  const bundledTable = loadTextTable(domain, language);
  return (recordId, field) =>
    downloadedTable[recordId]?.[field] ??
    bundledTable[recordId]?.[field] ??
    loadTextTable(domain, FALLBACK_LANGUAGE)[recordId]?.[field] ??
    "";
}
