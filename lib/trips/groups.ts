import type { Trip } from "./trip";

interface TripGroups {
  /** Includes trips in progress. Earliest first. */
  upcoming: Trip[];
  /** Latest first. */
  past: Trip[];
}

export function groupTrips(trips: Trip[], today: string): TripGroups {
  const sortedTrips = [...trips].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return {
    upcoming: sortedTrips.filter(({ endDate }) => endDate >= today),
    past: sortedTrips.filter(({ endDate }) => endDate < today).reverse(),
  };
}
