import { MARKET, PALACE, TOWER } from "@/dev/api/fixtures/places";
import { ONE_DAY_PLAN, toPlanPlace } from "@/dev/api/fixtures/plans";
import {
  buildDetails,
  buildPlanDetails,
  getRouteKey,
  mergeDetails,
  pruneDetails,
} from "@/lib/trips/details";
import { removeStop } from "@/lib/trips/edit-stops";
import { createSampleTrip } from "@/tests/support/trips";

const createPalaceDetails = (schedule) => buildDetails([{ ...toPlanPlace(PALACE), schedule }], []);

test("a download replaces the schedule of its own dates only", () => {
  const [firstDay, secondDay] = PALACE.week;
  const closedDay = { ...secondDay, status: "closed", intervals: [] };

  const details = mergeDetails(
    createPalaceDetails([firstDay, secondDay]),
    createPalaceDetails([closedDay]),
  );

  expect(details.places[PALACE.id].schedule).toEqual([firstDay, closedDay]);
});

test("pruning drops the facts and routes of a removed place", () => {
  const trip = createSampleTrip(ONE_DAY_PLAN);

  const details = pruneDetails(buildPlanDetails(ONE_DAY_PLAN), [
    removeStop(trip, trip.days[0].stops[0].id),
  ]);

  expect(Object.keys(details.places)).toEqual([MARKET.id, TOWER.id]);
  expect(Object.keys(details.routes)).toEqual([getRouteKey(MARKET.id, TOWER.id)]);
});
