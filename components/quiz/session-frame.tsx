import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";

interface SessionFrameProps {
  title: string;
  /** A change remounts `children` and scrolls to the top, unless `keepsContentMounted` is set. */
  stepIndex: number;
  stepCount: number;
  keepsContentMounted?: boolean;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen of one step of a lesson, quiz or game. */
export function SessionFrame({
  title,
  stepIndex,
  stepCount,
  keepsContentMounted = false,
  actions,
  footer,
  children,
}: SessionFrameProps) {
  const { t } = useTranslation();
  const stepNumber = stepIndex + 1;
  return (
    <Screen>
      <ScreenHeader title={title} actions={actions} />
      <View className="flex-row items-center gap-3 px-4 pb-2">
        <View className="flex-1">
          <ProgressBar
            fraction={stepNumber / stepCount}
            label={t("learn.quiz.step", { number: stepNumber, total: stepCount })}
          />
        </View>
        <Text aria-hidden variant="caption" weight="semibold" className="text-muted-foreground">
          {`${stepNumber}/${stepCount}`}
        </Text>
      </View>
      <ScreenScroll key={keepsContentMounted ? undefined : stepIndex}>{children}</ScreenScroll>
      {footer}
    </Screen>
  );
}
