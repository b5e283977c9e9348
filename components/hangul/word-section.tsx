import { VoiceLabel } from "@/components/audio/voice-label";
import { Section } from "@/components/ui/section";
import type { SpokenItem } from "@/lib/learning/content";
import { WordCard } from "./word-card";

interface WordSectionProps {
  title: string;
  words: SpokenItem[];
}

/** Renders nothing when `words` is empty. */
export function WordSection({ title, words }: WordSectionProps) {
  if (!words[0]) return null;
  return (
    <Section title={title}>
      {words.map((word) => (
        <WordCard key={word.id} word={word} />
      ))}
      <VoiceLabel item={words[0]} />
    </Section>
  );
}
