import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const LOCALES_DIRECTORY = path.join(__dirname, "../../locales");

interface StringTree {
  [key: string]: string | StringTree;
}

/** Strings by dotted key, such as `common.tabs.home`. */
export type Strings = Record<string, string>;

function flattenTree(tree: StringTree, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === "string"
      ? [[`${prefix}.${key}`, value]]
      : flattenTree(value, `${prefix}.${key}`),
  );
}

export function readLocale(language: string): Strings {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const jsonFileNames = fileNames.filter((fileName) => fileName.endsWith(".json"));
  return Object.fromEntries(
    jsonFileNames.flatMap((fileName) =>
      flattenTree(
        JSON.parse(readFileSync(path.join(directory, fileName), "utf8")),
        path.parse(fileName).name,
      ),
    ),
  );
}
