import type { UseQueryResult } from "@tanstack/react-query";
import Globe from "lucide-react-native/icons/globe";
import Sailboat from "lucide-react-native/icons/sailboat";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useFormatters } from "@/hooks/useFormatters";
import { useGeoPoint } from "@/hooks/useGeoPoint";
import { buildPointDestination, type Destination } from "@/lib/directions/destination";
import type { GeoPoint } from "@/lib/map/types";
import type { Coordinates } from "@/lib/platform/location";
import { DestinationActions } from "./destination-actions";
import { PointDetails } from "./point-details";

interface PointSheetProps {
  isOpen: boolean;
  onClose: () => void;
  position: Coordinates | null;
}

interface PointContentProps extends Pick<PointSheetProps, "onClose"> {
  query: UseQueryResult<GeoPoint>;
  destination: Destination | null;
}

function PointContent({ query, destination, onClose }: PointContentProps) {
  const { t } = useTranslation();
  const { data: point, error, isFetching, refetch } = query;
  if (point?.kind === "sea") return <Notice icon={Sailboat} message={t("map.point.sea")} />;
  if (point?.kind === "abroad") return <Notice icon={Globe} message={t("map.point.abroad")} />;
  if (point && destination)
    return <PointDetails point={point} destination={destination} onNavigate={onClose} />;
  if (error && !isFetching) return <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-4 w-2/5" />
      <Skeleton className="h-36 rounded-card" />
      <Skeleton className="h-[52px] rounded-button" />
    </SkeletonGroup>
  );
}

/** Names the point at `position` in the interface language and in Korean. */
export function PointSheet({ position, ...sheetProps }: PointSheetProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const query = useGeoPoint(position);
  const point = query.data;
  const destination =
    point && position && point.kind !== "sea" && point.kind !== "abroad"
      ? buildPointDestination(point, position, t("map.point.near", { name: point.name }))
      : null;

  function formatTitle({ name, isNear, distanceMeters }: GeoPoint): string {
    if (!isNear) return name;
    return t("map.point.nearWithDistance", { name, distance: formatDistance(distanceMeters) });
  }

  return (
    <Sheet
      title={point ? formatTitle(point) : t("map.point.title")}
      footer={
        destination && (
          <DestinationActions destination={destination} onNavigate={sheetProps.onClose} />
        )
      }
      {...sheetProps}
    >
      <PointContent query={query} destination={destination} onClose={sheetProps.onClose} />
    </Sheet>
  );
}
