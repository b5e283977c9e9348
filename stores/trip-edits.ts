import type { Trip } from "@/lib/trips/trip";
import { dismissToast, showToast } from "./toast";
import { setDraft, useTripDraftStore } from "./trip-draft";
import { removeSavedTrip, saveTrip, useTripsStore } from "./trips";

export function getAllTrips(): Trip[] {
  const { draft } = useTripDraftStore.getState();
  return [...(draft ? [draft.trip] : []), ...Object.values(useTripsStore.getState().trips)];
}

/**
 * Applies `edit` to the current version of the draft or saved trip, and returns whether it changed.
 * `undoMessage` adds a toast with Undo.
 */
export function editTrip(
  tripId: string,
  edit: (trip: Trip) => Trip,
  undoMessage?: string,
): boolean {
  const previousTrip = getAllTrips().find(({ id }) => id === tripId);
  if (!previousTrip) return false;
  const editedTrip = edit(previousTrip);
  if (editedTrip === previousTrip) return false;

  // The Undo of an earlier edit would also revert this one.
  dismissToast();
  if (undoMessage)
    showToast({ message: undoMessage, onUndo: () => editTrip(tripId, () => previousTrip) });

  const trip = { ...editedTrip, updatedAt: new Date().toISOString() };
  const { draft } = useTripDraftStore.getState();
  if (draft?.trip.id === tripId) setDraft({ ...draft, trip, isEdited: true });
  else saveTrip(trip);
  return true;
}

export function deleteTrip(trip: Trip, undoMessage: string): void {
  const { draft } = useTripDraftStore.getState();
  if (draft?.trip.id === trip.id) {
    setDraft(null);
    showToast({ message: undoMessage, onUndo: () => setDraft(draft) });
  } else {
    removeSavedTrip(trip.id);
    showToast({ message: undoMessage, onUndo: () => saveTrip(trip) });
  }
}
