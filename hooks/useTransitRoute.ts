import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Ride } from "@/lib/alarm/ride";
import { localizeRide, type TransitRoute } from "@/lib/alarm/ride-planning";
import { fetchTransitRoute } from "@/lib/api/transit";
import { useCachedQueryOptions } from "./useCachedQueryOptions";

const STALE_TIME_MS = 3_600_000;

/** Loads a route and stores it on the device, from where it opens offline. */
export function useTransitRoute(routeId: string): UseQueryResult<TransitRoute> {
  const getOptions = useCachedQueryOptions();
  return useQuery({
    ...getOptions(["transit-routes", routeId], (api, language) =>
      fetchTransitRoute(api, routeId, language),
    ),
    staleTime: STALE_TIME_MS,
  });
}

/** Returns `ride` with its names in the interface language. */
export function useLocalizedRide(ride: Ride): Ride {
  const route = useTransitRoute(ride.routeId).data;
  return useMemo(() => (route ? localizeRide(route, ride) : ride), [route, ride]);
}
