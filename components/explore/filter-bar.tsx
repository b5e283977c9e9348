import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { RegionSheet } from "@/components/places/region-sheet";
import { Carousel } from "@/components/ui/carousel";
import { Chip, ToggleChip } from "@/components/ui/chip";
import { useSheet } from "@/hooks/useSheet";
import type { PlaceFilters } from "@/lib/api/places";
import type { SearchChip } from "@/lib/places/types";
import { CategorySheet } from "./category-sheet";

interface FilterBarProps {
  filters: PlaceFilters;
  /** What the server understood from the typed question. */
  chips: SearchChip[];
  onChange: (changes: PlaceFilters) => void;
}

export function FilterBar({ filters, chips, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const regionSheet = useSheet();
  const categorySheet = useSheet();
  const { region = null, category = null, openNow = false, free = false, ignore = [] } = filters;
  // An unset filter is hidden when the question already sets the same constraint.
  const hasChip = (kind: SearchChip["kind"]): boolean =>
    chips.some((chip) => chip.kind === kind && !chip.isNegated);
  return (
    <>
      {/* New chips are inserted at the start, which a scrolled row would hide. */}
      <Carousel key={chips[0]?.id} className="gap-2">
        {chips.map(({ id, label, isNegated }) => {
          const text = isNegated ? t("places.explore.negatedChip", { label }) : label;
          return (
            <Chip
              key={id}
              isSelected
              label={text}
              aria-label={t("places.explore.removeChip", { label: text })}
              trailingIcon={X}
              onPress={() => onChange({ ignore: [...ignore, id] })}
            />
          );
        })}
        {(region !== null || !hasChip("region")) && (
          <Chip
            label={region ? t(`places.regions.${region}`) : t("places.explore.allRegions")}
            isSelected={region !== null}
            trailingIcon={ChevronDown}
            onPress={regionSheet.open}
          />
        )}
        {(category !== null || !hasChip("category")) && (
          <Chip
            label={category ? t(`places.categories.${category}`) : t("places.explore.category")}
            isSelected={category !== null}
            trailingIcon={ChevronDown}
            onPress={categorySheet.open}
          />
        )}
        {(openNow || !hasChip("open-now")) && (
          <ToggleChip
            label={t("places.explore.openNow")}
            isSelected={openNow}
            onPress={() => onChange({ openNow: !openNow })}
          />
        )}
        {(free || !hasChip("free")) && (
          <ToggleChip
            label={t("places.explore.free")}
            isSelected={free}
            onPress={() => onChange({ free: !free })}
          />
        )}
      </Carousel>
      <RegionSheet
        value={region}
        onChange={(region) => onChange({ region })}
        onClear={() => onChange({ region: null })}
        {...regionSheet.props}
      />
      <CategorySheet
        value={category}
        onChange={(category) => onChange({ category })}
        {...categorySheet.props}
      />
    </>
  );
}
