import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_STARS } from "@/stores/ratings";

const STAR_VALUES = Array.from({ length: MAX_STARS }, (_value, index) => index + 1);

interface StarPickerProps {
  label: string;
  /** 0 when nothing is selected. */
  selectedStars: number;
  onSelect: (stars: number) => void;
}

export function StarPicker({ label, selectedStars, onSelect }: StarPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="-mx-2 flex-row">
      {STAR_VALUES.map((stars) => (
        <IconButton
          key={stars}
          role="radio"
          aria-checked={stars === selectedStars}
          label={t("ratings.stars", { count: stars })}
          icon={Star}
          iconSize={28}
          color={stars <= selectedStars ? "star" : "mutedForeground"}
          isFilled={stars <= selectedStars}
          haptic="selection"
          onPress={() => onSelect(stars)}
        />
      ))}
    </View>
  );
}
