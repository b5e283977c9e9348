import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Language } from "@/lib/i18n/languages";
import { Card } from "./card";
import { Icon } from "./icon";
import { IconBadge } from "./icon-badge";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string;
  subtitle?: string;
  subtitleLanguage?: Language;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleLanguage,
  icon,
  trailing,
  ...props
}: ListRowProps) {
  const { isSingleColumn } = useLayoutSize();
  return (
    <Touchable className="min-h-14 flex-row items-center gap-3 px-4 py-3" {...props}>
      {icon && !isSingleColumn && <IconBadge icon={icon} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" language={subtitleLanguage} className="text-muted-foreground">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? (
        <Icon icon={ChevronRight} color="mutedForeground" size={18} />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function ListGroup({ children }: ListGroupProps) {
  return (
    <Card className="overflow-hidden p-0">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? "border-t border-border" : "border-border"}>{row}</View>
      ))}
    </Card>
  );
}
