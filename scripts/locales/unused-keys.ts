import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { PLURAL_SUFFIX_PATTERN } from "./translation-checks";

const SOURCE_DIRECTORIES = ["app", "components", "hooks", "stores", "lib"];

export function readAppSource(): string {
  return SOURCE_DIRECTORIES.flatMap((name) => {
    const directory = path.join(__dirname, "../..", name);
    return readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFileSync(path.join(directory, file), "utf8"));
  }).join("\n");
}

/** Converts a template literal such as `a.b.${name}` to a pattern for the keys that it can produce. */
function convertTemplateToPattern(template: string): RegExp {
  const literalParts = template.split(/\$\{[^}]*\}/).map((part) => part.replaceAll(".", "\\."));
  return new RegExp(`^${literalParts.join("[^.]+")}$`);
}

export function findUnusedKeys(keys: string[], source: string): string[] {
  const templates = source.match(/(?<=`)[a-z]+\.(?:[\w.-]|\$\{[^}]*\})+(?=`)/g) ?? [];
  const patterns = templates.map(convertTemplateToPattern);
  return keys.filter((key) => {
    const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, "");
    return !source.includes(`"${baseKey}"`) && !patterns.some((pattern) => pattern.test(baseKey));
  });
}
