import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VoiceLabel } from "@/components/audio/voice-label";
import { SessionFrame } from "@/components/quiz/session-frame";
import { RatingInput } from "@/components/ratings/rating-input";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { useLessonVisit } from "@/hooks/useLessonVisit";
import type { ReadingLesson, ReadingStep } from "@/lib/learning/content";
import { getLessonPath } from "@/lib/learning/course";
import { ExampleDiagram } from "./example-diagram";
import { StepBar } from "./step-bar";
import { SyllableBuilder } from "./syllable-builder";
import { WordCard } from "./word-card";

/** Prevents a line break inside a formula such as "ㅅ + ㅗ = 소". */
function joinFormulas(text: string): string {
  return text.replace(/ ([+=]) /g, "\u00a0$1\u00a0");
}

interface StepHeadingProps {
  title: string;
  body: string;
}

function StepHeading({ title, body }: StepHeadingProps) {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="section" size={22}>
        {title}
      </Text>
      <Text size={16}>{joinFormulas(body)}</Text>
    </View>
  );
}

interface ExplanationStepProps {
  step: ReadingStep;
}

function ExplanationStep({ step }: ExplanationStepProps) {
  const getText = useContentText("lessons");
  const [firstExample] = step.examples;
  return (
    <>
      <StepHeading title={getText(step.id, "title")} body={getText(step.id, "body")} />
      {firstExample && (
        <View className="gap-3">
          <ExampleDiagram word={firstExample} />
          {step.examples.map((word) => (
            <WordCard key={word.id} word={word} />
          ))}
          <VoiceLabel item={firstExample} />
        </View>
      )}
    </>
  );
}

function BuilderStep() {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading title={t("hangul.builder.title")} body={t("hangul.builder.summary")} />
      <SyllableBuilder />
    </>
  );
}

interface ReadingStepsProps {
  lesson: ReadingLesson;
}

export function ReadingSteps({ lesson }: ReadingStepsProps) {
  const router = useRouter();
  const getText = useContentText("lessons");
  const [stepIndex, setStepIndex] = useState(0);
  const step = lesson.steps[stepIndex];
  const stepCount = lesson.steps.length + (lesson.hasBuilder ? 1 : 0);
  const isLastStep = stepIndex >= stepCount - 1;
  useLessonVisit(lesson.id);

  const footer = (
    <StepBar
      stepIndex={stepIndex}
      stepCount={stepCount}
      onStepChange={setStepIndex}
      onStartQuiz={() => router.push(`${getLessonPath("reading", lesson.id)}/quiz`)}
    />
  );
  return (
    <SessionFrame
      title={getText(lesson.id, "title")}
      stepIndex={stepIndex}
      stepCount={stepCount}
      footer={footer}
    >
      {step ? <ExplanationStep step={step} /> : <BuilderStep />}
      {isLastStep && <RatingInput targetType="lesson" targetId={lesson.id} />}
    </SessionFrame>
  );
}
