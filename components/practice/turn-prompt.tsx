import Target from "lucide-react-native/icons/target";
import { useWindowDimensions, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { VoiceLabel } from "@/components/audio/voice-label";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import type { Dialogue, DialogueTurn } from "@/lib/learning/content";
import type { Reply } from "@/lib/practice/role-play";
import { SpeechBubble } from "./speech-bubble";

// Below this window height, divided by the font scale, previousReply would push the options off screen.
const TALL_WINDOW_HEIGHT_POINTS = 840;

interface TurnPromptProps {
  dialogue: Dialogue;
  turn: DialogueTurn;
  /** Undefined in the first turn, which describes the setting instead. */
  previousReply: Reply | undefined;
  canPlay: boolean;
}

/** What the other person says in `turn`, and the learner's goal. */
export function TurnPrompt({ dialogue, turn, previousReply, canPlay }: TurnPromptProps) {
  const getText = useContentText("dialogues");
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= TALL_WINDOW_HEIGHT_POINTS;
  return (
    <>
      <View className="gap-2">
        {!previousReply && (
          <Text className="text-muted-foreground">{getText(dialogue.id, "setting")}</Text>
        )}
        {previousReply && isTallWindow && (
          <SpeechBubble item={previousReply.phrase} canPlay={canPlay} />
        )}
        <Animated.View entering={FadeInDown}>
          <SpeechBubble
            item={turn.line}
            partnerName={getText(dialogue.id, "partner")}
            canPlay={canPlay}
          />
        </Animated.View>
        <VoiceLabel item={turn.line} />
      </View>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={Target} color="primary" />
        <Text role="heading" variant="header" className="flex-1">
          {getText(turn.id, "goal")}
        </Text>
      </View>
    </>
  );
}
