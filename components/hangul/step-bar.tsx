import { useTranslation } from "react-i18next";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";

interface StepBarProps {
  stepIndex: number;
  stepCount: number;
  onStepChange: (stepIndex: number) => void;
  onStartQuiz: () => void;
}

/** The footer of a lesson whose last step leads to its quiz. */
export function StepBar({ stepIndex, stepCount, onStepChange, onStartQuiz }: StepBarProps) {
  const { t } = useTranslation();
  const isLastStep = stepIndex >= stepCount - 1;
  return (
    <BottomBar>
      {stepIndex > 0 && (
        <Button
          variant="soft"
          label={t("hangul.reading.previous")}
          layoutClassName="flex-1"
          onPress={() => onStepChange(stepIndex - 1)}
        />
      )}
      <Button
        label={isLastStep ? t("hangul.takeQuiz") : t("common.next")}
        layoutClassName="flex-1"
        onPress={isLastStep ? onStartQuiz : () => onStepChange(stepIndex + 1)}
      />
    </BottomBar>
  );
}
