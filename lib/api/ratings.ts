import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { type ApiClient, readReply } from "./client";
import type { Schemas } from "./types";

export type RatingTarget = Pick<Schemas["Rating"], "targetType" | "targetId">;
export type RatingSummary = Schemas["RatingSummary"];

/** The queries whose place cards show an average. */
const PLACE_LIST_QUERY_KEYS = [["place-search"], ["top-places"], ["collections"]];

/** Returns the id of the user's rating of a target, on the device and on the server. */
export function getRatingId({ targetType, targetId }: RatingTarget): string {
  return `${targetType}:${targetId}`;
}

/** Returns the live topic of a target's summary, which is also the summary's query key. */
export function getRatingTopic(ratingId: string): string {
  return `rating:${ratingId}`;
}

function refreshStalePlaces(client: QueryClient, placeId: string, summary: RatingSummary): void {
  const placeKey = ["places", placeId];
  const isStale = client
    .getQueriesData<RatingSummary>({ queryKey: placeKey })
    .some(
      ([, place]) =>
        place &&
        (place.ratingAvg !== summary.ratingAvg || place.ratingCount !== summary.ratingCount),
    );
  if (!isStale) return;
  for (const queryKey of [placeKey, ...PLACE_LIST_QUERY_KEYS])
    client.invalidateQueries({ queryKey });
}

export function getRatingSummaryOptions(api: ApiClient, target: RatingTarget) {
  const path = { target_type: target.targetType, target_id: target.targetId };
  return queryOptions({
    queryKey: [getRatingTopic(getRatingId(target))],
    queryFn: async ({ client }): Promise<RatingSummary> => {
      const summary = await readReply(
        api.GET("/ratings/{target_type}/{target_id}", { params: { path } }),
      );
      if (target.targetType === "place") refreshStalePlaces(client, target.targetId, summary);
      return summary;
    },
  });
}
