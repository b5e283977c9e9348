import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";

interface FactProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

/** One cell of the practical facts. In a narrow cell, the icon moves into the label's line. */
export function Fact({ icon, label, value }: FactProps) {
  const { isCompact, isSingleColumn } = useLayoutSize();
  return (
    <View
      accessible
      className={mergeClasses("flex-row gap-2.5 py-2 pl-2", isSingleColumn ? "w-full" : "w-1/2")}
    >
      {!isCompact && (
        <View className="pt-2">
          <Icon icon={icon} color="primary" />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          {isCompact && <Icon icon={icon} color="primary" size={15} />}
          <Text size={12} className="shrink text-muted-foreground">
            {label}
          </Text>
        </View>
        <Text variant="label" size={14}>
          {value}
        </Text>
      </View>
    </View>
  );
}
