import { replaceEqualDeep } from "@tanstack/react-query";
import { i18n } from "@/lib/i18n";
import type { Trip } from "@/lib/trips/trip";
import { dismissToast, showToast } from "./toast";
import { setDraft, useTripDraftStore } from "./trip-draft";
import { removeSavedTrip, saveTrip, useTripsStore } from "./trips";

export function getAllTrips(): Trip[] {
  const { draft } = useTripDraftStore.getState();
  return [...(draft ? [draft.trip] : []), ...Object.values(useTripsStore.getState().trips)];
}

function findTrip(tripId: string): Trip | undefined {
  return getAllTrips().find(({ id }) => id === tripId);
}

/** Compares by value and without updatedAt, which the server's echo of an upload reformats. */
function isCurrentVersion(trip: Trip): boolean {
  return replaceEqualDeep(trip, { ...findTrip(trip.id), updatedAt: trip.updatedAt }) === trip;
}

/** `canUndo` is false when `undo` would overwrite a later change, such as one from another device. */
function showUndoToast(message: string, canUndo: () => boolean, undo: () => void): void {
  showToast({
    message,
    onUndo: () => (canUndo() ? undo() : showToast({ message: i18n.t("trips.undoUnavailable") })),
  });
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
  const previousTrip = findTrip(tripId);
  if (!previousTrip) return false;
  const editedTrip = edit(previousTrip);
  if (editedTrip === previousTrip) return false;
  const trip = { ...editedTrip, updatedAt: new Date().toISOString() };

  // The Undo of an earlier edit no longer applies.
  dismissToast();
  if (undoMessage) {
    showUndoToast(
      undoMessage,
      () => isCurrentVersion(trip),
      () => editTrip(tripId, () => previousTrip),
    );
  }

  const { draft } = useTripDraftStore.getState();
  if (draft?.trip.id === tripId) setDraft({ ...draft, trip, isEdited: true });
  else saveTrip(trip);
  return true;
}

export function deleteTrip(trip: Trip, undoMessage: string): void {
  const { draft } = useTripDraftStore.getState();
  if (draft?.trip.id === trip.id) {
    setDraft(null);
    showUndoToast(
      undoMessage,
      () => !useTripDraftStore.getState().draft,
      () => setDraft(draft),
    );
  } else {
    removeSavedTrip(trip.id);
    showUndoToast(
      undoMessage,
      () => !findTrip(trip.id),
      () => saveTrip(trip),
    );
  }
}
