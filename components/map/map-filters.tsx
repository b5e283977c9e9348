import ChevronDown from "lucide-react-native/icons/chevron-down";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { CategorySheet } from "@/components/explore/category-sheet";
import { CATEGORY_ICONS } from "@/components/places/category-icons";
import { RegionSheet } from "@/components/places/region-sheet";
import { Chip } from "@/components/ui/chip";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useSheet } from "@/hooks/useSheet";
import type { Category } from "@/lib/places/categories";
import type { Region } from "@/lib/places/regions";
import { MapOverlay } from "./map-overlay";

interface MapFiltersProps {
  region: Region | null;
  category: Category | null;
  onSelectRegion: (region: Region) => void;
  onSelectCategory: (category: Category | null) => void;
}

export function MapFilters({
  region,
  category,
  onSelectRegion,
  onSelectCategory,
}: MapFiltersProps) {
  const { t } = useTranslation();
  const regionSheet = useSheet();
  const categorySheet = useSheet();
  const { isCompact } = useLayoutSize();
  return (
    <MapOverlay className="ml-[52px] flex-row flex-wrap gap-x-2">
      <Chip
        icon={isCompact ? undefined : MapPin}
        label={region ? t(`places.regions.${region}`) : t("places.region")}
        trailingIcon={ChevronDown}
        onPress={regionSheet.open}
      />
      <Chip
        icon={category && !isCompact ? CATEGORY_ICONS[category] : undefined}
        label={category ? t(`places.categories.${category}`) : t("places.explore.category")}
        isSelected={category !== null}
        trailingIcon={ChevronDown}
        onPress={categorySheet.open}
      />
      <RegionSheet value={region} onChange={onSelectRegion} {...regionSheet.props} />
      <CategorySheet value={category} onChange={onSelectCategory} {...categorySheet.props} />
    </MapOverlay>
  );
}
