import Flame from "lucide-react-native/icons/flame";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useGoBack } from "@/hooks/useGoBack";
import { useStreak } from "@/hooks/useStreak";
import { playHaptic } from "@/lib/haptics";
import { PASS_SCORE } from "@/lib/learning/progress";
import { calculateScore } from "@/lib/learning/quiz";
import { Confetti } from "./confetti";
import { ScoreRing } from "./score-ring";
import { Sparkles } from "./sparkles";

function getGrade(score: number): "perfect" | "passed" | "failed" {
  if (score === 100) return "perfect";
  return score >= PASS_SCORE ? "passed" : "failed";
}

function StreakBadge() {
  const { t } = useTranslation();
  const { currentDayCount } = useStreak();
  if (currentDayCount === 0) return null;
  return (
    <View className="mt-2 flex-row items-center gap-1.5 rounded-full bg-soft px-3 py-1.5">
      <Icon icon={Flame} color="primary" size={16} />
      <Text variant="caption" weight="semibold" className="shrink text-primary">
        {t("learn.streak.length", { count: currentDayCount })}
      </Text>
    </View>
  );
}

export interface ResultScreenProps {
  title: string;
  correctCount: number;
  questionCount: number;
  onRetry?: () => void;
  /** Replaces Done, which goes back. */
  nextAction?: Pick<ButtonProps, "label" | "onPress">;
  children?: ReactNode;
}

export function ResultScreen({
  title,
  correctCount,
  questionCount,
  onRetry,
  nextAction,
  children,
}: ResultScreenProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const score = calculateScore(correctCount, questionCount);
  const grade = getGrade(score);
  const isPassed = grade !== "failed";
  const summary = t("learn.result.summary", { correct: correctCount, total: questionCount });
  const gradeLabel = t(`learn.result.grades.${grade}`);
  useAnnouncement(`${gradeLabel}\n${summary}`);

  useEffect(() => {
    playHaptic(isPassed ? "success" : "impact");
  }, [isPassed]);

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>
        <View className="items-center gap-1 py-3">
          <View className="items-center justify-center self-stretch">
            {isPassed && <Sparkles />}
            <ScoreRing score={score} size={136} />
          </View>
          <Text role="heading" variant="title" className="mt-3 text-center">
            {gradeLabel}
          </Text>
          <Text className="text-center text-muted-foreground">{summary}</Text>
          <StreakBadge />
        </View>
        {children}
      </ScreenScroll>
      <BottomBar>
        {onRetry && (
          <Button
            variant={isPassed ? "soft" : "primary"}
            label={t("learn.result.retry")}
            layoutClassName="flex-1"
            onPress={onRetry}
          />
        )}
        <Button
          variant={isPassed || !onRetry ? "primary" : "soft"}
          layoutClassName="flex-1"
          {...(nextAction ?? { label: t("common.done"), onPress: goBack })}
        />
      </BottomBar>
      {isPassed && <Confetti />}
    </Screen>
  );
}
