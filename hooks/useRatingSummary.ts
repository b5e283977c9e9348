import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import {
  getRatingId,
  getRatingSummaryOptions,
  getRatingTopic,
  type RatingSummary,
  type RatingTarget,
} from "@/lib/api/ratings";
import { watchTopic } from "@/stores/live-topics";
import { useApiClient } from "./useApiClient";

/** Loads a target's average and follows it while the screen is focused. A place's queries follow too. */
export function useRatingSummary(target: RatingTarget): UseQueryResult<RatingSummary> {
  const topic = getRatingTopic(getRatingId(target));
  useFocusEffect(useCallback(() => watchTopic(topic), [topic]));
  return useQuery(getRatingSummaryOptions(useApiClient(), target));
}
