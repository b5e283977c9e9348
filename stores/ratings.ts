import { z } from "zod";
import { getRatingId } from "@/lib/api/ratings";
import { createPersistedStore } from "./persistence";

export const MAX_STARS = 5;

export const ratingSchema = z.object({
  targetType: z.enum(["place", "lesson"]),
  targetId: z.string(),
  stars: z.int().min(1).max(MAX_STARS),
});

const ratingsSchema = z.object({
  /** The user's own ratings, keyed by `getRatingId`. */
  ratings: z.record(z.string(), ratingSchema),
});

export const useRatingsStore = createPersistedStore(
  { scope: "account", name: "ratings", version: 1, schema: ratingsSchema },
  { ratings: {} },
);

export function saveRating(rating: z.infer<typeof ratingSchema>): void {
  useRatingsStore.setState(({ ratings }) => ({
    ratings: { ...ratings, [getRatingId(rating)]: rating },
  }));
}
