import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScoreRing } from "@/components/quiz/score-ring";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { ScoredRecorder } from "@/hooks/useScoredRecorder";
import { isOfflineError } from "@/lib/api/errors";
import type { PronunciationScore } from "@/lib/api/score";
import { mergeClasses } from "@/lib/class-names";
import { playHaptic } from "@/lib/haptics";
import { PASS_SCORE } from "@/lib/learning/progress";
import { getMatchGrade } from "@/lib/recording/match-grade";
import { useProgressStore } from "@/stores/progress";

interface ScoreResultProps extends PronunciationScore {
  phraseId: string;
}

function ScoreResult({ phraseId, score, referenceKind }: ScoreResultProps) {
  const { t } = useTranslation();
  const bestScore = useProgressStore(({ progress }) => progress[phraseId]?.bestScore ?? score);
  const { isSingleColumn } = useLayoutSize();
  useAnnouncement(t("learn.result.score", { score }));

  useEffect(() => {
    playHaptic(score >= PASS_SCORE ? "success" : "impact");
  }, [score]);

  return (
    <View
      className={mergeClasses("gap-4", isSingleColumn ? "items-start" : "flex-row items-center")}
    >
      <ScoreRing score={score} size={84} />
      <View className={isSingleColumn ? "gap-0.5 self-stretch" : "flex-1 gap-0.5"}>
        <Text variant="section">{t(`phrases.score.grades.${getMatchGrade(score)}`)}</Text>
        <Text variant="caption" className="text-muted-foreground">
          {t(`phrases.score.references.${referenceKind}`)}
        </Text>
        <Text variant="caption" weight="semibold" className="text-primary">
          {t("phrases.score.best", { score: bestScore })}
        </Text>
      </View>
    </View>
  );
}

function ScoreSkeleton() {
  return (
    <SkeletonGroup className="flex-row items-center gap-4">
      <Skeleton className="h-[84px] w-[84px] rounded-full" />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-5 w-3/5" />
        <Skeleton className="h-3 w-4/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </SkeletonGroup>
  );
}

interface ScoreSummaryProps {
  phraseId: string;
  recorder: ScoredRecorder;
}

export function ScoreSummary({ phraseId, recorder }: ScoreSummaryProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isScoring, scores: [result] = [], error, retryScoring } = recorder;
  if (isScoring) return <ScoreSkeleton />;
  if (result) return <ScoreResult phraseId={phraseId} {...result} />;
  if (isOfflineError(error)) {
    return (
      <Notice icon={CloudOff} message={t("phrases.score.offline")}>
        {isOnline && (
          <Button size="small" label={t("phrases.score.retry")} onPress={retryScoring} />
        )}
      </Notice>
    );
  }
  return error && <ErrorNotice error={error} onRetry={retryScoring} />;
}
