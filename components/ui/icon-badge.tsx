import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { Icon } from "./icon";

interface IconBadgeProps {
  icon: LucideIcon;
}

export function IconBadge({ icon }: IconBadgeProps) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-soft">
      <Icon icon={icon} color="primary" />
    </View>
  );
}
