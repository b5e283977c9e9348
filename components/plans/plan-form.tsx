import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";
import { ReplaceDraftSheet } from "@/components/trips/replace-draft";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useDraftGuard } from "@/hooks/useDraftGuard";
import { usePlanner } from "@/hooks/usePlanner";
import { getErrorCause } from "@/lib/api/error-cause";
import { playHaptic } from "@/lib/haptics";
import { getRejectedField, planFormSchema } from "@/lib/plans/form";
import type { PlanOptions } from "@/lib/plans/options";
import { createEmptyTrip } from "@/lib/trips/create";
import { getDefaultPlanOptions, storePlanOptions } from "@/stores/plan-preferences";
import { setDraft } from "@/stores/trip-draft";
import { BudgetField, DatesField, PaceField, RegionField } from "./plan-fields";

const DEFAULT_DAY_COUNT = 3;

export function PlanForm() {
  const { t } = useTranslation();
  const router = useRouter();
  const scrollRef = useRef<ScrollView>(null);
  const { confirmReplacement, sheetProps } = useDraftGuard();
  const { control, handleSubmit, setError } = useForm<PlanOptions>({
    resolver: zodResolver(planFormSchema),
    defaultValues: getDefaultPlanOptions(DEFAULT_DAY_COUNT),
    mode: "onChange",
  });
  const { openPlan, isPending, error } = usePlanner(showRejectedField);

  function revealFieldErrors(): void {
    playHaptic("error");
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function showRejectedField(requestError: Error): void {
    const rejection = getRejectedField(requestError);
    if (!rejection) return;
    setError(rejection.field, { message: rejection.code });
    revealFieldErrors();
  }

  function openEmptyTrip(options: PlanOptions): void {
    const trip = createEmptyTrip(options);
    setDraft({ trip, isEdited: false, planInput: null });
    storePlanOptions(options);
    router.replace(`/trips/${trip.id}`);
  }

  function createSubmitHandler(openTrip: (options: PlanOptions) => void): () => void {
    return handleSubmit(
      (options) => confirmReplacement(() => openTrip(options)),
      revealFieldErrors,
    );
  }

  const hasRequestFailed = error !== null && !getRejectedField(error);
  const submitPlan = createSubmitHandler((options) =>
    openPlan({ options, isFromNow: false, seed: 0 }),
  );
  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <RegionField control={control} />
        <DatesField control={control} />
        <PaceField control={control} />
        <BudgetField control={control} />
      </ScreenScroll>
      <BottomBar className="flex-col">
        {hasRequestFailed && (
          <Notice icon={CloudOff} message={t(`common.errors.${getErrorCause(error)}.title`)} />
        )}
        <View className="flex-row gap-2">
          <Button
            variant="soft"
            label={t("plans.form.manual")}
            layoutClassName="flex-1"
            className="px-2"
            disabled={isPending}
            onPress={createSubmitHandler(openEmptyTrip)}
          />
          <Button
            haptic="impact"
            label={hasRequestFailed ? t("common.retry") : t("plans.form.submit")}
            layoutClassName="flex-1"
            className="px-2"
            isLoading={isPending}
            onPress={submitPlan}
          />
        </View>
      </BottomBar>
      <ReplaceDraftSheet {...sheetProps} />
    </>
  );
}
