import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CATEGORY_ICONS } from "@/components/places/category-icons";
import { ToggleChip } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { CATEGORIES, type Category } from "@/lib/places/categories";

interface CategorySheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: Category | null;
  onChange: (category: Category | null) => void;
}

export function CategorySheet({ value, onChange, ...sheetProps }: CategorySheetProps) {
  const { t } = useTranslation();

  function selectCategory(category: Category | null): void {
    onChange(category);
    sheetProps.onClose();
  }

  return (
    <Sheet title={t("places.explore.category")} {...sheetProps}>
      <View
        role="radiogroup"
        aria-label={t("places.explore.category")}
        className="flex-row flex-wrap gap-x-2"
      >
        {[null, ...CATEGORIES].map((category) => (
          <ToggleChip
            key={String(category)}
            role="radio"
            icon={category ? CATEGORY_ICONS[category] : undefined}
            label={
              category ? t(`places.categories.${category}`) : t("places.explore.allCategories")
            }
            isSelected={category === value}
            onPress={() => selectCategory(category)}
          />
        ))}
      </View>
    </Sheet>
  );
}
