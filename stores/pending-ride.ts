import { create } from "zustand";
import type { Ride } from "@/lib/alarm/ride";

/** The ride that /alarm/start offers to arm. */
export const usePendingRideStore = create<{ ride: Ride | null }>(() => ({ ride: null }));

export function setPendingRide(ride: Ride): void {
  usePendingRideStore.setState({ ride });
}
