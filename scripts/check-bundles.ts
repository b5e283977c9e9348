import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = path.join(__dirname, "../dist/_expo/static/js");
const MAX_BUNDLE_BYTES = 12_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|e2e)\//;

function checkBundle(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!bundleName) return [`${platform}: ${directory} has no Hermes bundle`];

  const bundlePath = path.join(directory, bundleName);
  const byteCount = statSync(bundlePath).size;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(1)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `${platform}: the bundle contains ${source}`);
  if (!sources.some((source) => /^\/?index\.ts$/.test(source))) {
    problems.push(`${platform}: source paths are not relative to the project root`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(
      `${platform}: byteCount=${byteCount} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
    );
  }
  return problems;
}

const problems = ["ios", "android"].flatMap(checkBundle);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length === 0 ? 0 : 1;
