export const ACTIVITY_IDS = ["role-play", "listening", "sentences", "shadowing"] as const;
export const SLOW_RATE = 0.75;

export type ActivityId = (typeof ACTIVITY_IDS)[number];

export function getActivityPath(activityId: ActivityId, setId: string): string {
  return `/practice/${activityId}/${setId}`;
}

/** Returns the item id under which the progress store keeps the best score. */
export function getExerciseId(activityId: ActivityId, setId: string): string {
  return `${activityId}-${setId}`;
}
