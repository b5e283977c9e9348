import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import type { Phrase } from "@/lib/learning/content";
import { PhraseText } from "./phrase-text";

interface PhraseNotesProps {
  phrase: Phrase;
  canPlay: boolean;
}

/** The usage note and the likely reply, where the phrase has them. */
export function PhraseNotes({ phrase: { id, reply }, canPlay }: PhraseNotesProps) {
  const { t } = useTranslation();
  const note = useContentText("phrases")(id, "note");
  return (
    <>
      {note !== "" && <Notice icon={Lightbulb} message={note} />}
      {reply && (
        <Card className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="caption" className="text-muted-foreground">
              {t("phrases.reply")}
            </Text>
            <PhraseText item={reply} />
          </View>
          <View className="w-11">{canPlay && <PlayButton item={reply} />}</View>
        </Card>
      )}
    </>
  );
}
