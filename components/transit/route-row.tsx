import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { formatRouteName } from "@/lib/alarm/wording";
import type { Schemas } from "@/lib/api/types";
import { LineBadge } from "./line-badge";

const SKELETON_ROW_KEYS = [1, 2, 3, 4, 5, 6];

interface RouteRowProps {
  route: Schemas["TransitRouteBadge"] & Partial<Schemas["TransitRouteSummary"]>;
  onPress: () => void;
}

export function RouteRow({ route, onPress }: RouteRowProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isSingleColumn } = useLayoutSize();
  const { label, color, description, nearestStopName, distanceMeters } = route;
  const badge = <LineBadge label={label} color={color} />;
  return (
    <Touchable className="min-h-16 flex-row items-center gap-3 px-4 py-2.5" onPress={onPress}>
      {!isSingleColumn && <View className="min-w-14 items-center">{badge}</View>}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          {isSingleColumn && badge}
          <Text variant="label" className="shrink">
            {formatRouteName(t, route)}
          </Text>
        </View>
        {description ? (
          <Text
            variant="caption"
            numberOfLines={isSingleColumn ? undefined : 2}
            className="text-muted-foreground"
          >
            {description}
          </Text>
        ) : null}
        {nearestStopName && typeof distanceMeters === "number" ? (
          <Text variant="caption" className="text-primary">
            {`${formatDistance(distanceMeters)} · ${nearestStopName}`}
          </Text>
        ) : null}
      </View>
      {!isSingleColumn && <Icon icon={ChevronRight} color="mutedForeground" size={18} />}
    </Touchable>
  );
}

export function RouteListSkeleton() {
  return (
    <SkeletonGroup className="gap-7 p-4">
      {SKELETON_ROW_KEYS.map((key) => (
        <View key={key} className="flex-row items-center gap-7 pl-4">
          <Skeleton className="h-6 w-6 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
