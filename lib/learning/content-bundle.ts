import { buildLearningContent, type Curriculum, type LearningContent } from "./content";

// A context evaluates a file on first use, which keeps the curriculum out of start-up.
const curriculumFiles = require.context(
  "../../content",
  true,
  /^\.\/(lessons|phrases|dialogues)\/[^/]+\.json$/,
);

let bundledContent: LearningContent | undefined;

function loadDirectory<Item>(directory: string): Item[] {
  return curriculumFiles
    .keys()
    .filter((path) => path.startsWith(`./${directory}/`))
    .map((path) => curriculumFiles<Item>(path));
}

export function loadBundledCurriculum(): Curriculum {
  return {
    situations: loadDirectory("phrases"),
    dialogues: loadDirectory("dialogues"),
    units: curriculumFiles("./lessons/units.json"),
    letters: curriculumFiles("./lessons/letters.json"),
    readingLessons: curriculumFiles("./lessons/reading.json"),
    wordGroups: curriculumFiles("./lessons/reading-game.json"),
  };
}

export function getBundledContent(): LearningContent {
  bundledContent ??= buildLearningContent(loadBundledCurriculum());
  return bundledContent;
}
