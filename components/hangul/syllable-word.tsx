import { useTranslation } from "react-i18next";
import { useLearningContent } from "@/hooks/useLearningContent";
import { WordSection } from "./word-section";

interface SyllableWordProps {
  syllable: string;
}

/** Shows a word from the lessons that contains `syllable`, if there is one. */
export function SyllableWord({ syllable }: SyllableWordProps) {
  const { t } = useTranslation();
  const { letters, readingLessons, wordGroups } = useLearningContent();
  const words = [
    ...letters.flatMap(({ vocabulary }) => vocabulary),
    ...readingLessons.flatMap(({ steps }) => steps).flatMap(({ examples }) => examples),
    ...wordGroups.flatMap((group) => group.words),
  ].filter(({ ko }) => ko.includes(syllable));
  return (
    <WordSection title={t("hangul.builder.example", { syllable })} words={words.slice(0, 1)} />
  );
}
