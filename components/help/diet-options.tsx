import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { ToggleChip } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { useContentText } from "@/hooks/useContentText";
import { toggleDietItem, useDietStore } from "@/stores/diet";

interface DietOptionsProps {
  title: string;
  items: { id: string }[];
}

export function DietOptions({ title, items }: DietOptionsProps) {
  const getText = useContentText("help");
  const selectedIds = useDietStore((state) => state.selectedIds);
  return (
    <Section title={title}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {items.map(({ id }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <ToggleChip
              key={id}
              icon={isSelected ? Check : Plus}
              label={getText(id, "title")}
              isSelected={isSelected}
              onPress={() => toggleDietItem(id)}
            />
          );
        })}
      </View>
    </Section>
  );
}
