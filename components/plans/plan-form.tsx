import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { ReplaceDraftSheet } from "@/components/trips/replace-draft";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useDraftGuard } from "@/hooks/useDraftGuard";
import { usePlanner } from "@/hooks/usePlanner";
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
        <Button
          variant="ghost"
          label={t("plans.form.manual")}
          disabled={isPending}
          onPress={createSubmitHandler(openEmptyTrip)}
        />
      </ScreenScroll>
      <BottomBar className="flex-col">
        {error && !getRejectedField(error) ? (
          <ErrorNotice error={error} onRetry={submitPlan} />
        ) : (
          <Button
            icon={Sparkles}
            haptic="impact"
            label={t("plans.form.submit")}
            isLoading={isPending}
            onPress={submitPlan}
          />
        )}
      </BottomBar>
      <ReplaceDraftSheet {...sheetProps} />
    </>
  );
}
