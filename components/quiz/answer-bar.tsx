import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

// The bar does not scroll, so larger text would cover the question on a small phone.
const MAX_FONT_SCALE = 1.4;

interface AnswerBarProps {
  isCorrect: boolean;
  /** Explains the answer. */
  message?: string;
  trailing?: ReactNode;
  continueLabel?: string;
  onContinue: () => void;
}

/** The footer of a SessionFrame after an answer. */
export function AnswerBar({
  isCorrect,
  message,
  trailing,
  continueLabel,
  onContinue,
}: AnswerBarProps) {
  const { t } = useTranslation();
  const title = isCorrect ? t("learn.quiz.correct") : t("learn.quiz.incorrect");
  useAnnouncement(`${title}\n${message ?? ""}`);
  return (
    <BottomBar className="flex-col gap-3">
      <View className="flex-row items-center gap-3">
        <Icon
          icon={isCorrect ? CircleCheck : CircleX}
          color={isCorrect ? "success" : "danger"}
          size={28}
        />
        <View className="flex-1">
          <Text
            variant="header"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={isCorrect ? "text-success" : "text-danger"}
          >
            {title}
          </Text>
          {message ? <Text maxFontSizeMultiplier={MAX_FONT_SCALE}>{message}</Text> : null}
        </View>
        {trailing}
      </View>
      <Button label={continueLabel ?? t("common.continue")} onPress={onContinue} />
    </BottomBar>
  );
}
