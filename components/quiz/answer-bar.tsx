import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { KoreanText, Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { mergeClasses } from "@/lib/class-names";
import { ChoiceStatusIcon } from "./choice-status";

// The bar does not scroll, so larger text would cover the question on a small phone.
const MAX_FONT_SCALE = 1.4;
const ENTER_DURATION_MS = 180;

interface AnswerBarProps {
  isCorrect: boolean;
  /** The answer in Korean, shown before `message`. */
  koreanText?: string;
  /** Explains the answer, in the interface language. */
  message?: string;
  trailing?: ReactNode;
  continueLabel?: string;
  onContinue: () => void;
}

/** The footer of a SessionFrame after an answer. */
export function AnswerBar({
  isCorrect,
  koreanText,
  message,
  trailing,
  continueLabel,
  onContinue,
}: AnswerBarProps) {
  const { t } = useTranslation();
  const status = isCorrect ? "correct" : "incorrect";
  const title = t(`learn.quiz.${status}`);
  useAnnouncement([title, koreanText, message].filter(Boolean).join("\n"));
  return (
    <Animated.View entering={FadeInDown.duration(ENTER_DURATION_MS)}>
      <BottomBar
        className={mergeClasses("flex-col gap-3", isCorrect ? "bg-success-soft" : "bg-danger-soft")}
      >
        <View className="flex-row items-center gap-3">
          <ChoiceStatusIcon status={status} size={28} />
          <View className="flex-1">
            <Text
              variant="header"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className={isCorrect ? "text-success" : "text-danger"}
            >
              {title}
            </Text>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              {koreanText ? (
                <KoreanText
                  variant="header"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  className="shrink"
                >
                  {koreanText}
                </KoreanText>
              ) : null}
              {message ? (
                <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
                  {message}
                </Text>
              ) : null}
            </View>
          </View>
          {trailing}
        </View>
        <Button label={continueLabel ?? t("common.continue")} onPress={onContinue} />
      </BottomBar>
    </Animated.View>
  );
}
