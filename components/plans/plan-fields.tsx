import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type Control, type FieldError as FormError, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlaceImage } from "@/components/places/place-image";
import { RegionSheet } from "@/components/places/region-sheet";
import { TouchableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { FieldError } from "@/components/ui/text-field";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useSheet } from "@/hooks/useSheet";
import { getRegionCover } from "@/lib/covers/cover-art";
import { MAX_PLAN_DAYS, parseErrorCode } from "@/lib/plans/form";
import { BUDGETS, PACES, type PlanOptions } from "@/lib/plans/options";
import { RangeCalendar } from "./range-calendar";

interface FieldProps {
  control: Control<PlanOptions>;
}

function useErrorMessage(error: FormError | undefined): string | undefined {
  const { t } = useTranslation();
  return error && t(`plans.errors.${parseErrorCode(error.message)}`, { limit: MAX_PLAN_DAYS });
}

export function RegionField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayoutSize();
  const sheet = useSheet();
  const { field, fieldState } = useController({ control, name: "region" });
  const error = useErrorMessage(fieldState.error);
  const region = t(`places.regions.${field.value}`);
  return (
    <View className="gap-1.5">
      <TouchableCard
        aria-label={t("home.changeRegion", { region })}
        className="flex-row items-center gap-3 p-2.5 pr-4"
        onPress={sheet.open}
      >
        {!isSingleColumn && (
          <PlaceImage art={getRegionCover(field.value)} className="h-14 w-20 rounded-xl" />
        )}
        <View className="flex-1">
          <Text variant="caption" className="text-muted-foreground">
            {t("plans.form.where")}
          </Text>
          <Text variant="section">{region}</Text>
        </View>
        <Icon icon={ChevronDown} color="mutedForeground" />
      </TouchableCard>
      <FieldError message={error} />
      <RegionSheet value={field.value} onChange={field.onChange} {...sheet.props} />
    </View>
  );
}

export function DatesField({ control }: FieldProps) {
  const { t } = useTranslation();
  const start = useController({ control, name: "startDate" });
  const end = useController({ control, name: "endDate" });
  const error = useErrorMessage(end.fieldState.error ?? start.fieldState.error);
  return (
    <Section title={t("plans.form.when")}>
      <RangeCalendar
        value={{ startDate: start.field.value, endDate: end.field.value }}
        minDate={useKoreaTime().date}
        error={error}
        onChange={({ startDate, endDate }) => {
          start.field.onChange(startDate);
          end.field.onChange(endDate);
        }}
      />
    </Section>
  );
}

export function PaceField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "pace" });
  const options = PACES.map((value) => ({
    value,
    label: t(`plans.paces.${value}`),
    caption: t(`plans.paceStops.${value}`),
  }));
  return (
    <Section title={t("plans.form.pace")}>
      <SegmentedControl
        label={t("plans.form.pace")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={useErrorMessage(fieldState.error)} />
    </Section>
  );
}

export function BudgetField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "budget" });
  const options = BUDGETS.map((value, index) => ({
    value,
    label: t(`plans.budgets.${value}`),
    caption: "₩".repeat(index + 1),
  }));
  return (
    <Section title={t("plans.form.budget")}>
      <SegmentedControl
        label={t("plans.form.budget")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={useErrorMessage(fieldState.error)} />
    </Section>
  );
}
