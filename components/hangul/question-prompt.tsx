import { useTranslation } from "react-i18next";
import { PlayButton } from "@/components/audio/play-button";
import { Text } from "@/components/ui/text";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useContentText } from "@/hooks/useContentText";
import type { ChoiceQuestion, SignQuestion } from "@/lib/hangul/questions";
import type { SpokenItem } from "@/lib/learning/content";
import { WordSign } from "./word-sign";

interface ListeningPromptProps {
  item: SpokenItem;
}

function ListeningPrompt({ item }: ListeningPromptProps) {
  const { t } = useTranslation();
  useAutoplay(item);
  return <PlayButton item={item} size="large" variant="primary" label={t("audio.listen")} />;
}

interface QuestionPromptProps {
  question: ChoiceQuestion | SignQuestion;
}

export function QuestionPrompt({ question }: QuestionPromptProps) {
  const getText = useContentText("lessons");
  const { kind, item, prompt } = question;
  if (prompt === null) return <ListeningPrompt item={item} />;
  if (kind === "readSign") return <WordSign groupId={question.groupId} text={prompt} />;
  return (
    <>
      <Text
        language={kind === "findLetter" ? "en" : "ko"}
        size={kind === "readLetter" ? 80 : 48}
        weight="bold"
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {prompt}
      </Text>
      {kind === "completeWord" && (
        <Text size={17} className="text-center">
          {`${item.romanization} · ${getText(item.id, "translation")}`}
        </Text>
      )}
    </>
  );
}
