import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { KoreanText, Text } from "@/components/ui/text";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useContentText } from "@/hooks/useContentText";
import { BLANK, type ChoiceQuestion, type SignQuestion } from "@/lib/hangul/questions";
import type { SpokenItem } from "@/lib/learning/content";
import { WordSign } from "./word-sign";

const PROMPT_TEXT_PROPS = { size: 48, weight: "bold", maxFontSizeMultiplier: 1.2 } as const;

interface ListeningPromptProps {
  item: SpokenItem;
}

function ListeningPrompt({ item }: ListeningPromptProps) {
  const { t } = useTranslation();
  useAutoplay(item);
  return <PlayButton item={item} size="large" variant="primary" label={t("audio.listen")} />;
}

interface BlankPromptProps extends ListeningPromptProps {
  prompt: string;
}

/** Draws the blank as a box, because an underscore looks like the vowel ㅡ. */
function BlankPrompt({ item, prompt }: BlankPromptProps) {
  const getText = useContentText("lessons");
  const [textBefore, textAfter] = prompt.split(BLANK);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={prompt}
        accessibilityLanguage="ko"
        className="flex-row items-center gap-1"
      >
        <KoreanText {...PROMPT_TEXT_PROPS}>{textBefore}</KoreanText>
        <View className="h-12 w-12 rounded-xl border-2 border-dashed border-primary bg-card" />
        <KoreanText {...PROMPT_TEXT_PROPS}>{textAfter}</KoreanText>
      </View>
      <Text size={17} className="text-center">
        {`${item.romanization} · ${getText(item.id, "translation")}`}
      </Text>
    </>
  );
}

interface QuestionPromptProps {
  question: ChoiceQuestion | SignQuestion;
}

export function QuestionPrompt({ question }: QuestionPromptProps) {
  const { kind, item, prompt } = question;
  if (prompt === null) return <ListeningPrompt item={item} />;
  if (kind === "readSign") return <WordSign groupId={question.groupId} text={prompt} />;
  if (kind === "completeWord") return <BlankPrompt item={item} prompt={prompt} />;
  return (
    <Text
      {...PROMPT_TEXT_PROPS}
      size={kind === "readLetter" ? 104 : PROMPT_TEXT_PROPS.size}
      language={kind === "findLetter" ? "en" : "ko"}
      className="text-center"
    >
      {prompt}
    </Text>
  );
}
