import { getDistance } from "geolib";
import { z } from "zod";
import { getDestination, getStop, rebaseOffsets, type TimedStop } from "@/lib/alarm/ride";
import type { Coordinates } from "@/lib/platform/location";
import { readCsvFile, readInputFile } from "./input-files";
import { listOppositeStops, MAX_STOP_COUNT, MIN_STOP_COUNT, type Trial } from "./scoring";
import type { TimetableRule } from "./timetable-rules";

const numberSchema = z
  .union([z.number(), z.string().min(1)])
  .pipe(z.coerce.number<string | number>());

const reportSchema = z.object({
  trace_id: z.string(),
  route_id: z.string(),
  unix_time: numberSchema,
  lat: numberSchema,
  lon: numberSchema,
  stop_order: numberSchema.or(z.literal("")),
});

const routeStopSchema = z
  .tuple([numberSchema, z.unknown(), z.unknown(), numberSchema, numberSchema], z.unknown())
  .transform(([order, _id, _name, lat, lng]) => ({ order, lat, lng }));

const routeFileSchema = z.object({
  routes: z.array(z.object({ routeid: z.string(), stops: z.array(routeStopSchema) })),
});

type Report = z.infer<typeof reportSchema>;
type RouteStop = Coordinates & { order: number };
type Sample = { time: number; index: number };
type VisitedStop = TimedStop & { unixTime: number };

/** One vehicle's position reports, in time order, and the stops of its route. */
export interface BusRun {
  reports: Report[];
  stops: RouteStop[];
}

export function readBusRuns(positionsPath: string, routePaths: string[]): BusRun[] {
  const routes = routePaths.flatMap(
    (file) => readInputFile(file, JSON.parse, routeFileSchema).routes,
  );
  const runs = new Map<string, BusRun>();
  for (const report of readCsvFile(positionsPath, reportSchema)) {
    const route = routes.find(({ routeid }) => routeid === report.route_id);
    if (!route) throw new Error(`route_id=${report.route_id} is in no --bus-routes file`);
    const run = runs.get(report.trace_id) ?? { reports: [], stops: route.stops };
    run.reports.push(report);
    runs.set(report.trace_id, run);
  }
  return [...runs.values()];
}

/** The reported stop's index plus the share of the way to the next, without the alarm's matcher. */
function getFractionalIndex(stops: RouteStop[], report: Report): number {
  const index = stops.findIndex(({ order }) => order === report.stop_order);
  const [start, end] = [stops[index], stops[index + 1]];
  if (!start || !end) return index;
  return index + Math.max(0, 1 - getDistance(report, end) / Math.max(1, getDistance(start, end)));
}

/** A report such as the 43 in 1, 43, 2 would date 40 arrivals within one minute. */
function isSpike(previous: Sample | undefined, sample: Sample, next: Sample | undefined): boolean {
  if (!previous || !next) return false;
  return sample.index - Math.max(previous.index, next.index) > MAX_STOP_COUNT;
}

/** Returns the stops that the run passed, each with a time interpolated between two reports. */
function listVisitedStops(
  { reports, stops }: BusRun,
  getSegmentSeconds: TimetableRule,
): VisitedStop[] {
  const samples = reports
    .map((report) => ({
      time: report.unix_time,
      index: getFractionalIndex(stops, report),
    }))
    .filter(({ index }) => index >= 0)
    .filter(
      (sample, sampleIndex, all) => !isSpike(all[sampleIndex - 1], sample, all[sampleIndex + 1]),
    );
  let offsetSeconds = 0;
  return stops.flatMap((stop, index) => {
    offsetSeconds += getSegmentSeconds(getDistance(stops[index - 1] ?? stop, stop));
    const sampleIndex = samples.findIndex((sample) => sample.index >= index);
    const [before, after] = [samples[sampleIndex - 1], samples[sampleIndex]];
    if (!before || !after) return [];
    const fraction = (index - before.index) / (after.index - before.index);
    return [
      { ...stop, offsetSeconds, unixTime: before.time + fraction * (after.time - before.time) },
    ];
  });
}

// The reports carry no accuracy.
const REPORT_ACCURACY_METERS = 30;

function createTrial(reports: Report[], stops: VisitedStop[], oppositeStops: TimedStop[]): Trial {
  const startTime = getStop({ stops }, 0).unixTime;
  const endTime = getDestination({ stops }).unixTime;
  const fixes = reports
    .filter((report) => report.unix_time >= startTime && report.unix_time <= endTime)
    .map((report) => ({
      lat: report.lat,
      lng: report.lon,
      elapsedSeconds: report.unix_time - startTime,
      accuracyMeters: REPORT_ACCURACY_METERS,
    }));
  return {
    ride: { mode: "bus", stops: rebaseOffsets(stops), fixes },
    arrivalSeconds: stops.map(({ unixTime }) => unixTime - startTime),
    oppositeStops,
  };
}

/** Returns every ride of MIN_STOP_COUNT to MAX_STOP_COUNT stops within `run`. */
export function listBusTrials(run: BusRun, timetableRule: TimetableRule): Trial[] {
  const stops = listVisitedStops(run, timetableRule);
  const trials: Trial[] = [];
  for (let stopCount = MIN_STOP_COUNT; stopCount <= MAX_STOP_COUNT; stopCount += 1) {
    for (let index = 0; index + stopCount < stops.length; index += 1) {
      const rideStops = stops.slice(index, index + stopCount + 1);
      trials.push(createTrial(run.reports, rideStops, listOppositeStops(stops, index, stopCount)));
    }
  }
  return trials;
}
