import { z } from "zod";
import type { Schemas } from "@/lib/api/types";

export const TRANSIT_MODES = ["subway", "bus"] as const;

const stopSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameKo: z.string(),
  lat: z.number(),
  lng: z.number(),
  offsetSeconds: z.number(),
});

export const rideSchema = z.object({
  mode: z.enum(TRANSIT_MODES),
  routeId: z.string(),
  label: z.string(),
  color: z.string(),
  isExpress: z.boolean(),
  /** From the boarding stop, at offsetSeconds 0, to the destination. */
  stops: z.array(stopSchema).min(2),
});

export type Ride = z.infer<typeof rideSchema>;
export type Stop = z.infer<typeof stopSchema>;
export type TransitMode = Ride["mode"];
export type TimedStop = Pick<Stop, "lat" | "lng" | "offsetSeconds">;

/** The part of a ride that the alarm logic reads. */
export interface RidePath {
  mode: TransitMode;
  stops: TimedStop[];
}

/** A negative `index` counts from the end. */
export function getStop<Item>({ stops }: { stops: Item[] }, index: number): Item {
  const stop = stops.at(index);
  if (!stop) throw new RangeError(`index=${index} is outside stops.length=${stops.length}`);
  return stop;
}

export function getDestination<Item>(ride: { stops: Item[] }): Item {
  return getStop(ride, -1);
}

export function getDurationSeconds(path: RidePath): number {
  return getDestination(path).offsetSeconds;
}

/** Equal for two rides along the same stops of the same route. */
export function getRideKey({ routeId, stops }: Ride): string {
  return [routeId, ...stops.map(({ id }) => id)].join("|");
}

/** Makes each offsetSeconds the running time from the first of `stops`, in either direction. */
export function rebaseOffsets<Item extends TimedStop>(stops: Item[]): Item[] {
  const startSeconds = getStop({ stops }, 0).offsetSeconds;
  return stops.map((stop) => ({
    ...stop,
    offsetSeconds: Math.abs(stop.offsetSeconds - startSeconds),
  }));
}

export function createRideFromLeg(leg: Schemas["RideLeg"]): Ride {
  const { mode, routeId, label, color, isExpress, stops } = leg;
  return { mode, routeId, label, color, isExpress, stops };
}
