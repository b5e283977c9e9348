import { useTranslation } from "react-i18next";
import { type Option, OptionSheet } from "@/components/ui/option-sheet";
import { getRegionCover } from "@/lib/covers/cover-art";
import { REGIONS, type Region } from "@/lib/places/regions";
import { PlaceImage } from "./place-image";

interface RegionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: Region | null;
  onChange: (region: Region) => void;
  /** Adds the "All regions" option. */
  onClear?: () => void;
}

export function RegionSheet({ onChange, onClear, ...props }: RegionSheetProps) {
  const { t } = useTranslation();
  const options: Option<Region | null>[] = REGIONS.map((region) => ({
    value: region,
    label: t(`places.regions.${region}`),
    leading: <PlaceImage art={getRegionCover(region)} className="-ml-2 h-10 w-14 rounded-lg" />,
  }));
  if (onClear) options.unshift({ value: null, label: t("places.explore.allRegions") });
  return (
    <OptionSheet
      title={t("places.region")}
      options={options}
      onChange={(region) => (region ? onChange(region) : onClear?.())}
      {...props}
    />
  );
}
