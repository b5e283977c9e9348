import type { Stop } from "./ride";

function normalizeName(name: string): string {
  // NFD also splits Hangul syllables, so that a partly typed syllable matches.
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s.,'’·()-]/g, "");
}

export function matchesStopQuery({ name, nameKo }: Stop, query: string): boolean {
  return [name, nameKo].some((text) => normalizeName(text).includes(normalizeName(query)));
}
