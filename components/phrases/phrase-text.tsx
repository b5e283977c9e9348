import { View } from "react-native";
import { KoreanText, Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { mergeClasses } from "@/lib/class-names";
import type { SpokenItem } from "@/lib/learning/content";
import { Romanization } from "./romanization";

interface PhraseTextProps {
  item: SpokenItem;
  textDomain?: "phrases" | "dialogues";
  className?: string;
}

/** The Korean, its romanization and its translation. */
export function PhraseText({ item, textDomain = "phrases", className }: PhraseTextProps) {
  const getText = useContentText(textDomain);
  return (
    <View className={mergeClasses("gap-0.5", className)}>
      <KoreanText variant="section">{item.ko}</KoreanText>
      <Romanization item={item} />
      <Text>{getText(item.id, "translation")}</Text>
    </View>
  );
}
