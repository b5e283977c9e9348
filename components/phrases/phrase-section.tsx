import { VoiceLabel } from "@/components/audio/voice-label";
import { Section } from "@/components/ui/section";
import type { Phrase } from "@/lib/learning/content";
import { PhraseCard } from "./phrase-card";

interface PhraseSectionProps {
  title: string;
  phrases: Phrase[];
  onSeeAll?: () => void;
}

/** A few phrases inside a scrolling screen. Renders nothing without any. */
export function PhraseSection({ phrases, ...props }: PhraseSectionProps) {
  const [firstPhrase] = phrases;
  if (!firstPhrase) return null;
  return (
    <Section {...props}>
      {phrases.map((phrase) => (
        <PhraseCard key={phrase.id} phrase={phrase} />
      ))}
      <VoiceLabel item={firstPhrase} />
    </Section>
  );
}
