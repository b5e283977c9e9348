import type { Schemas } from "@/lib/api/types";

export type Curriculum = Schemas["Curriculum"];
export type SpokenItem = Schemas["SpokenItem"];
export type Dialogue = Schemas["Dialogue"];
export type DialogueTurn = Schemas["DialogueTurn"];
export type DialogueChoice = DialogueTurn["choices"][number];
export type LessonUnit = Schemas["LessonUnit"];
export type Letter = Schemas["Letter"];
export type ReadingLesson = Schemas["ReadingLesson"];
export type ReadingStep = Schemas["ReadingStep"];
export type WordGroup = Schemas["WordGroup"];
export type Phrase = Schemas["PhraseRecord"] & { situationId: string };
export type Situation = Omit<Schemas["Situation"], "phrases"> & { phrases: Phrase[] };

export interface LearningContent extends Curriculum {
  situations: Situation[];
  phrases: Phrase[];
  phrasesById: ReadonlyMap<string, Phrase>;
  lettersById: ReadonlyMap<string, Letter>;
}

export function indexById<Item extends { id: string }>(items: Item[]): ReadonlyMap<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function buildLearningContent(curriculum: Curriculum): LearningContent {
  const situations = curriculum.situations
    .map((situation) => ({
      ...situation,
      phrases: situation.phrases.map((phrase) => ({ ...phrase, situationId: situation.id })),
    }))
    .sort((first, second) => first.number - second.number);
  const phrases = situations.flatMap((situation) => situation.phrases);
  return {
    ...curriculum,
    situations,
    phrases,
    dialogues: situations.flatMap(({ id }) =>
      curriculum.dialogues.filter(({ situationId }) => situationId === id),
    ),
    phrasesById: indexById(phrases),
    lettersById: indexById(curriculum.letters),
  };
}
