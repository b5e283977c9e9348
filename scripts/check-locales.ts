import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "@/lib/i18n/languages";
import { readLocale } from "./locales/locale-files";
import { findTranslationProblems } from "./locales/translation-checks";
import { findUnusedKeys, readAppSource } from "./locales/unused-keys";

function readSharedWords(name: string): string[] {
  const file = path.join(__dirname, "locales/shared-words", `${name}.json`);
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : [];
}

const english = readLocale("en");
// app.config.ts reads the permission prompts at build time.
const interfaceKeys = Object.keys(english).filter((key) => !key.startsWith("permissions."));

function checkLanguage(language: string): string[] {
  const sharedWords = ["all", language].flatMap(readSharedWords);
  const problems = findTranslationProblems(english, {
    language,
    strings: readLocale(language),
    sharedWords,
  });
  if (language === "en") {
    problems.push(...findUnusedKeys(interfaceKeys, readAppSource()).map((key) => `${key}: unused`));
  }
  return problems.map((problem) => `locales/${language}: ${problem}`);
}

const requestedLanguages = process.argv.slice(2);
const languages: readonly string[] = requestedLanguages.length > 0 ? requestedLanguages : LANGUAGES;
const problems = languages.flatMap(checkLanguage);

for (const problem of problems) console.error(problem);
console.log(
  `${Object.keys(english).length} strings, ${languages.length} languages, ${problems.length} problems`,
);
process.exitCode = problems.length === 0 ? 0 : 1;
