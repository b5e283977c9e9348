import { Stack, useRouter } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Confetti } from "@/components/quiz/confetti";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useTracing } from "@/hooks/useTracing";
import { buildStrokes } from "@/lib/hangul/strokes";
import type { Letter } from "@/lib/learning/content";
import { getLessonPath } from "@/lib/learning/course";
import { MnemonicCard } from "./mnemonic-card";
import { TracingPad } from "./tracing-pad";

const NOTICE_STYLES = {
  ready: { tone: "neutral", icon: PencilLine },
  complete: { tone: "success", icon: CircleCheck },
  wrongOrder: { tone: "warning" },
  wrongDirection: { tone: "warning" },
  offPath: { tone: "warning" },
} as const;

interface LetterTracingProps {
  letter: Letter;
}

export function LetterTracing({ letter }: LetterTracingProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { width, height } = useWindowDimensions();
  const strokes = useMemo(() => buildStrokes(letter.strokes), [letter]);
  const { tracedCount, status, submitTrace, restartTracing } = useTracing(strokes);
  const isComplete = status === "complete";
  return (
    <Screen>
      {/* iOS would read a left-to-right stroke as its swipe-back gesture. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader title={t("hangul.trace.title", { letter: letter.letter })} />
      <View className="gap-4 px-4 pb-2">
        <ProgressBar fraction={tracedCount / strokes.length} label={t("hangul.trace.progress")} />
        <Card className="items-center p-0">
          <TracingPad
            label={t("hangul.trace.pad")}
            strokes={strokes}
            tracedCount={tracedCount}
            size={Math.min(width * 0.88, height * 0.45)}
            onTrace={submitTrace}
          />
        </Card>
      </View>
      <ScreenScroll>
        <Notice
          {...NOTICE_STYLES[status]}
          message={t(`hangul.trace.statuses.${status}`, { number: tracedCount + 1 })}
        />
        <MnemonicCard letterId={letter.id} />
      </ScreenScroll>
      <BottomBar>
        <Button
          variant="soft"
          label={t("hangul.trace.restart")}
          layoutClassName="flex-1"
          onPress={restartTracing}
        />
        <Button
          variant={isComplete ? "primary" : "soft"}
          label={t("hangul.takeQuiz")}
          layoutClassName="flex-1"
          onPress={() => router.replace(`${getLessonPath("letter", letter.id)}/quiz`)}
        />
      </BottomBar>
      {isComplete && <Confetti />}
    </Screen>
  );
}
