import { useMemo } from "react";
import { buildLearningContent, type LearningContent } from "@/lib/learning/content";
import { getBundledContent } from "@/lib/learning/content-bundle";
import { selectActivePack, useContentPackStore } from "@/stores/content-pack";

/** Returns the lessons, phrases and dialogues: the downloaded ones if newer, else the bundled. */
export function useLearningContent(): LearningContent {
  const pack = useContentPackStore(selectActivePack);
  return useMemo(
    () => (pack ? buildLearningContent(pack.curriculum) : getBundledContent()),
    [pack],
  );
}
