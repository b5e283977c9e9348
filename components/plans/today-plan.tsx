import { useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ReplaceDraftPrompt } from "@/components/trips/replace-draft";
import { TimelineRow } from "@/components/trips/timeline-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/useGoBack";
import { usePlanner } from "@/hooks/usePlanner";
import { hasErrorCode } from "@/lib/api/errors";
import { getDefaultPlanOptions } from "@/stores/plan-preferences";
import { selectProtectedDraft, useTripDraftStore } from "@/stores/trip-draft";

const SKELETON_ROW_KEYS = [1, 2, 3, 4];

function PlanSkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption" className="text-center text-muted-foreground">
        {t("plans.today.loading")}
      </Text>
      <SkeletonGroup className="gap-10">
        <Skeleton className="-mb-4 h-14 rounded-button" />
        {SKELETON_ROW_KEYS.map((key) => (
          <TimelineRow key={key} times={<Skeleton className="h-3.5 w-[38px]" />}>
            <Skeleton className="h-20 rounded-card" />
          </TimelineRow>
        ))}
      </SkeletonGroup>
    </>
  );
}

function TodayRequest() {
  const { t } = useTranslation();
  const router = useRouter();
  const { openPlan, error } = usePlanner();
  const requestPlan = (): void =>
    openPlan({ options: getDefaultPlanOptions(), isFromNow: true, seed: 0 });
  const handleMount = useEffectEvent(requestPlan);
  useEffect(() => handleMount(), []);

  if (!error) return <PlanSkeleton />;
  if (!hasErrorCode(error, "no_open_places"))
    return <ErrorState error={error} onRetry={requestPlan} />;
  return (
    <EmptyState
      picture="search"
      title={t("plans.today.nothingOpen")}
      message={t("plans.errors.no_open_places")}
      action={{ label: t("trips.list.plan"), onPress: () => router.replace("/plan/new") }}
    />
  );
}

/** Requests today's plan at once, unless that would replace a protected draft. */
export function TodayPlan() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [isConfirmed, setIsConfirmed] = useState(
    !selectProtectedDraft(useTripDraftStore.getState()),
  );
  if (isConfirmed) return <TodayRequest />;
  return (
    <>
      <EmptyState
        picture="trips"
        title={t("trips.replace.title")}
        message={t("trips.replace.message")}
      />
      <ReplaceDraftPrompt onContinue={() => setIsConfirmed(true)} onCancel={goBack} />
    </>
  );
}
