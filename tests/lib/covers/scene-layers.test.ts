import type { Layer } from "@/lib/covers/layers";
import { isCoverMotif, MOTIF_PALETTES } from "@/lib/covers/motifs";
import { getSceneLayers } from "@/lib/covers/scene-layers";
import { drawStatePicture } from "@/lib/covers/state-pictures";

const MOTIFS = Object.keys(MOTIF_PALETTES).filter(isCoverMotif);
const STATE_PICTURE_NAMES = [
  "offline",
  "error",
  "search",
  "trips",
  "taxi",
  "bookmarks",
  "alarm",
  "location",
  "microphone",
  "not-found",
  "account",
  "celebration",
] as const;
const MAX_LAYER_COUNT = 24;
const ARGUMENT_COUNTS: Record<string, number> = {
  m: 2,
  l: 2,
  h: 1,
  v: 1,
  c: 6,
  s: 4,
  q: 4,
  t: 2,
  a: 7,
};
const NUMBER_PATTERN = /-?(?:\d*\.\d+|\d+)/g;

function isValidCommand(command: string) {
  const parameters = command.slice(1);
  if (/[^\s,]/.test(parameters.replace(NUMBER_PATTERN, ""))) return false;
  const letter = command.charAt(0).toLowerCase();
  const argumentCount = parameters.match(NUMBER_PATTERN)?.length ?? 0;
  if (letter === "z") return argumentCount === 0;
  return argumentCount > 0 && argumentCount % (ARGUMENT_COUNTS[letter] ?? Number.NaN) === 0;
}

// Browsers ignore malformed path data, but the native Android parser throws on it.
function findInvalidCommands(layers: readonly Layer<string>[]) {
  return layers
    .flatMap(({ path }) => path.split(/(?=[a-z])/i))
    .filter((command) => !isValidCommand(command));
}

test.each(MOTIFS)("scene %s has well-formed path data", (motif) => {
  expect(findInvalidCommands(getSceneLayers(motif))).toEqual([]);
});

test.each(STATE_PICTURE_NAMES)("state picture %s has well-formed path data", (name) => {
  expect(findInvalidCommands(drawStatePicture(name))).toEqual([]);
});

test("no scene exceeds MAX_LAYER_COUNT", () => {
  expect(MOTIFS.filter((motif) => getSceneLayers(motif).length > MAX_LAYER_COUNT)).toEqual([]);
});

test("every motif has a distinct scene", () => {
  const scenes = new Set(MOTIFS.map((motif) => JSON.stringify(getSceneLayers(motif))));

  expect(scenes.size).toBe(MOTIFS.length);
});

test("a second request returns the cached layers", () => {
  expect(getSceneLayers("palace")).toBe(getSceneLayers("palace"));
});
