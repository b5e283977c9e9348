import fc from "fast-check";
import { BEACH, FIXTURE_DATE, MARKET, PALACE, PLACES, TOWER } from "@/dev/api/fixtures/places";
import { addDaysToDate } from "@/lib/dates/calendar-dates";
import { createDateRange, listRangeDates } from "@/lib/plans/date-range";
import { createEmptyDay, createEmptyTrip, createStop } from "@/lib/trips/create";
import {
  addDay,
  changeDates,
  findDateRangeError,
  removeDay,
  renameTrip,
  replanDay,
} from "@/lib/trips/edit-days";
import { addStop, moveStop, orderStops, removeStop, swapStop } from "@/lib/trips/edit-stops";
import { listStops, MAX_STOPS_PER_DAY, MAX_TRIP_DAYS, tripSchema } from "@/lib/trips/trip";
import { createSampleTrip, getPlaceIdsByDay, PLAN_OPTIONS } from "@/tests/support/trips";

function createTripWithStopCounts(stopCounts) {
  const trip = createEmptyTrip({
    ...PLAN_OPTIONS,
    ...createDateRange(FIXTURE_DATE, stopCounts.length),
  });
  const createStops = (length) =>
    Array.from({ length }, (_, index) => createStop(PLACES[index % PLACES.length]));
  return {
    ...trip,
    days: trip.days.map((day, index) => ({ ...day, stops: createStops(stopCounts[index]) })),
  };
}

const getStopIds = (trip) => listStops(trip).map(({ id }) => id);
const getStopId = (trip, index) => getStopIds(trip)[index % getStopIds(trip).length];

const trips = fc
  .array(fc.nat(MAX_STOPS_PER_DAY), { minLength: 1, maxLength: 5 })
  .map(createTripWithStopCounts);

// The indexes and day counts include invalid ones.
const rearrangements = fc.array(
  fc.oneof(
    fc.tuple(fc.nat(), fc.nat(6), fc.nat(25)).map(
      ([index, dayIndex, stopIndex]) =>
        (trip) =>
          moveStop(trip, getStopId(trip, index), { dayIndex, stopIndex }),
    ),
    fc.tuple(fc.nat(400), fc.nat(MAX_TRIP_DAYS + 2)).map(
      ([offset, dayCount]) =>
        (trip) =>
          changeDates(trip, createDateRange(addDaysToDate(FIXTURE_DATE, offset), dayCount)),
    ),
    fc.tuple(fc.nat(6), fc.nat(30)).map(
      ([dayIndex, idCount]) =>
        (trip) =>
          orderStops(trip, dayIndex, getStopIds(trip).slice(0, idCount).reverse()),
    ),
    fc.constant((trip) => addDay(trip)),
  ),
);

const applyEdits = (trip, edits) => edits.reduce((editedTrip, edit) => edit(editedTrip), trip);

test("no sequence of moves and date changes loses or duplicates a stop", () => {
  fc.assert(
    fc.property(trips, rearrangements, (trip, edits) => {
      expect(getStopIds(applyEdits(trip, edits)).sort()).toEqual(getStopIds(trip).sort());
    }),
    { seed: 1 },
  );
});

test("every edited trip has one day per date, within the server's limits", () => {
  fc.assert(
    fc.property(trips, rearrangements, (trip, edits) => {
      const editedTrip = tripSchema.parse(applyEdits(trip, edits));

      expect(editedTrip.days.map(({ date }) => date)).toEqual(listRangeDates(editedTrip));
      expect(editedTrip.days.length).toBeLessThanOrEqual(MAX_TRIP_DAYS);
      expect(Math.max(...editedTrip.days.map(({ stops }) => stops.length))).toBeLessThanOrEqual(
        MAX_STOPS_PER_DAY,
      );
    }),
    { seed: 2 },
  );
});

test("edits do not mutate the trip that Undo restores", () => {
  fc.assert(
    fc.property(trips, rearrangements, (trip, edits) => {
      const expectedJson = JSON.stringify(trip);

      applyEdits(trip, edits);

      expect(JSON.stringify(trip)).toBe(expectedJson);
    }),
    { seed: 3 },
  );
});

test("removing a stop keeps the others in order", () => {
  fc.assert(
    fc.property(trips, fc.nat(), (trip, index) => {
      const stopId = getStopId(trip, index);

      expect(getStopIds(removeStop(trip, stopId))).toEqual(
        getStopIds(trip).filter((id) => id !== stopId),
      );
    }),
    { seed: 4 },
  );
});

test("an emptied day keeps the later days", () => {
  const trip = createSampleTrip();

  const editedTrip = trip.days[0].stops.reduce((current, { id }) => removeStop(current, id), trip);

  expect(getPlaceIdsByDay(editedTrip)).toEqual([[], [BEACH.id]]);
});

test("a moved lunch loses its earliest start and reason", () => {
  const trip = createSampleTrip();

  const { days } = moveStop(trip, getStopId(trip, 1), { dayIndex: 0, stopIndex: 0 });

  expect(days[0].stops[0]).toMatchObject({ placeId: MARKET.id, earliestStart: null, reason: null });
});

test("a swapped lunch keeps its time slot", () => {
  const trip = createSampleTrip();

  const { days } = swapStop(trip, getStopId(trip, 1), createStop(BEACH));

  expect(days[0].stops[1]).toMatchObject({
    placeId: BEACH.id,
    earliestStart: "12:00",
    reason: { code: "lunch" },
  });
});

test("a full day refuses another stop", () => {
  const trip = createTripWithStopCounts([MAX_STOPS_PER_DAY]);

  expect(addStop(trip, createStop(PALACE), { dayIndex: 0 })).toBe(trip);
});

test("a shorter range moves the overflow stops to the last day", () => {
  const trip = changeDates(createSampleTrip(), createDateRange(FIXTURE_DATE));

  expect(getPlaceIdsByDay(trip)).toEqual([[PALACE.id, MARKET.id, TOWER.id, BEACH.id]]);
});

test.each([
  [1, "tooShort"],
  [2, null],
  [MAX_TRIP_DAYS + 1, "tooLong"],
])("a range of %i days for 21 stops has the error %s", (dayCount, expectedError) => {
  const trip = createTripWithStopCounts([MAX_STOPS_PER_DAY, 1]);

  expect(findDateRangeError(trip, createDateRange(FIXTURE_DATE, dayCount))).toBe(expectedError);
});

test("a new date drops the weather note of the previous date", () => {
  const trip = changeDates(createSampleTrip(), createDateRange("2027-08-01", 2));

  expect(trip.days[0].notes).toEqual([]);
});

test("removing the first day keeps the dates of the others", () => {
  expect(removeDay(createSampleTrip(), 0)).toMatchObject(createDateRange("2027-03-11"));
});

test("the only day cannot be removed", () => {
  const trip = createTripWithStopCounts([1]);

  expect(removeDay(trip, 0)).toBe(trip);
});

test("an appended day omits the places that the trip already visits", () => {
  const day = { ...createEmptyDay("2027-03-11"), stops: [PALACE, TOWER].map(createStop) };

  expect(getPlaceIdsByDay(addDay(createTripWithStopCounts([1]), day))).toEqual([
    [PALACE.id],
    [TOWER.id],
  ]);
});

test("a re-planned day keeps the stops that were not replaced", () => {
  const trip = createSampleTrip();
  const day = { ...createEmptyDay(FIXTURE_DATE), startTime: "14:00", stops: [createStop(BEACH)] };

  const { days } = replanDay(trip, day, getStopIds(trip).slice(1, 3));

  expect(days[0]).toMatchObject({
    startTime: "10:00",
    stops: [{ placeId: PALACE.id }, { placeId: BEACH.id, earliestStart: "14:00" }],
  });
});

test("a blank title restores the default title", () => {
  expect(renameTrip(renameTrip(createSampleTrip(), "Spring"), "  ").title).toBeNull();
});

test("a trip with a reason code from a later release stays readable", () => {
  const storedTrip = JSON.parse(JSON.stringify(createSampleTrip()).replace('"lunch"', '"brunch"'));

  expect(tripSchema.parse(storedTrip).days[0].stops[1]).toMatchObject({
    placeId: MARKET.id,
    reason: null,
  });
});
