import { createFakeStorage } from "@/dev/fakes/storage";
import { initializeI18n } from "@/lib/i18n";
import { removeDay, renameTrip } from "@/lib/trips/edit-days";
import { tripSchema } from "@/lib/trips/trip";
import { hydrateStores } from "@/stores/persistence";
import { useToastStore } from "@/stores/toast";
import { setDraft } from "@/stores/trip-draft";
import { deleteTrip, editTrip, getAllTrips } from "@/stores/trip-edits";
import { saveTrip } from "@/stores/trips";
import { createSampleTrip } from "@/tests/support/trips";

const pressUndo = () => useToastStore.getState().toast.onUndo();

function removeDayOfSavedTrip() {
  const trip = createSampleTrip();
  saveTrip(trip);
  editTrip(trip.id, (current) => removeDay(current, 1), "Removed");
  return getAllTrips()[0];
}

beforeEach(() => {
  hydrateStores(createFakeStorage());
  initializeI18n("en");
});

test("Undo is refused after another device has edited the trip", () => {
  const syncedTrip = renameTrip(removeDayOfSavedTrip(), "From the tablet");
  saveTrip(syncedTrip);

  pressUndo();

  expect(getAllTrips()).toEqual([syncedTrip]);
  expect(useToastStore.getState().toast.message).toMatch(/^Can’t undo/);
});

test("Undo still works after the server echoes the edit", () => {
  saveTrip(
    tripSchema.parse({ ...removeDayOfSavedTrip(), updatedAt: "2027-03-10T01:00:00.123000Z" }),
  );

  pressUndo();

  expect(getAllTrips()[0].days).toHaveLength(2);
});

test("Undo of a deleted draft does not replace a newer draft", () => {
  const [deletedTrip, newerTrip] = [createSampleTrip(), createSampleTrip()];
  setDraft({ trip: deletedTrip, isEdited: true, planInput: null });
  deleteTrip(deletedTrip, "Deleted");
  setDraft({ trip: newerTrip, isEdited: true, planInput: null });

  pressUndo();

  expect(getAllTrips()).toEqual([newerTrip]);
});
