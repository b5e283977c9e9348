import { Redirect, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { StopPicker } from "@/components/alarm/stop-picker";
import { StopPickerSkeleton } from "@/components/alarm/stop-picker-skeleton";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useTransitRoute } from "@/hooks/useTransitRoute";
import { formatRouteName } from "@/lib/alarm/wording";

const positionSchema = z.object({ lat: z.coerce.number(), lng: z.coerce.number() });

function RouteStops({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const { lat, lng } = useLocalSearchParams<{ lat?: string; lng?: string }>();
  const position = useMemo(() => positionSchema.safeParse({ lat, lng }).data ?? null, [lat, lng]);
  const query = useTransitRoute(routeId);
  return (
    <Screen>
      <ScreenHeader title={query.data ? formatRouteName(t, query.data) : t("alarm.title")} />
      <QueryBoundary query={query} skeleton={<StopPickerSkeleton />}>
        {(route) => <StopPicker route={route} destinationPosition={position} />}
      </QueryBoundary>
    </Screen>
  );
}

export default function StopsScreen() {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  return routeId ? <RouteStops routeId={routeId} /> : <Redirect href="/alarm" />;
}
