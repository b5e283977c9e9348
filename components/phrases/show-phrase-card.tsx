import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { VoiceLabel } from "@/components/audio/voice-label";
import { FittedKoreanText } from "@/components/ui/fitted-korean-text";
import { FULL_SCREEN_INSET, FullScreenCard } from "@/components/ui/full-screen-card";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import type { SpokenItem } from "@/lib/learning/content";

interface ShowPhraseCardProps {
  phrase: SpokenItem;
  isOpen: boolean;
  onClose: () => void;
}

/** Fills the screen with `phrase`, for another person to read or hear. */
export function ShowPhraseCard({ phrase, ...props }: ShowPhraseCardProps) {
  const translation = useContentText("phrases")(phrase.id, "translation");
  return (
    <FullScreenCard label={translation} {...props}>
      <FittedKoreanText
        text={phrase.ko}
        maxSize={76}
        lineCount={4}
        horizontalInset={FULL_SCREEN_INSET}
        className="text-center text-black"
      />
      <Text size={18} className="text-center text-black">
        {translation}
      </Text>
      <View className="mt-4 items-center gap-3">
        <PlayButton item={phrase} size="large" variant="primary" />
        <VoiceLabel item={phrase} className="rounded-full bg-muted px-3 py-1" />
      </View>
    </FullScreenCard>
  );
}
