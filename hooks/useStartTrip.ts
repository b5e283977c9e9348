import { useRouter } from "expo-router";
import type { Region } from "@/lib/places/regions";
import { createEmptyTrip, createStop, type StopPlace } from "@/lib/trips/create";
import { addStop } from "@/lib/trips/edit-stops";
import type { Trip } from "@/lib/trips/trip";
import { getDefaultPlanOptions } from "@/stores/plan-preferences";
import { setDraft } from "@/stores/trip-draft";
import { type DraftGuard, useDraftGuard } from "./useDraftGuard";

export interface TripTemplate {
  title: string | null;
  region: Region;
  places: StopPlace[];
}

interface TripStarter extends Pick<DraftGuard, "sheetProps"> {
  /** Opens a one-day draft that visits the template's places in order. */
  startTrip: (template: TripTemplate) => void;
}

export function useStartTrip(): TripStarter {
  const router = useRouter();
  const { confirmReplacement, sheetProps } = useDraftGuard();

  function openNewDraft({ title, region, places }: TripTemplate): void {
    const emptyTrip: Trip = { ...createEmptyTrip(getDefaultPlanOptions()), title, region };
    const trip = places.reduce(
      (editedTrip, place) => addStop(editedTrip, createStop(place), { dayIndex: 0 }),
      emptyTrip,
    );
    setDraft({ trip, isEdited: true, planInput: null });
    router.push(`/trips/${trip.id}`);
  }

  return { startTrip: (template) => confirmReplacement(() => openNewDraft(template)), sheetProps };
}
