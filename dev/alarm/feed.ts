import path from "node:path";
import { z } from "zod";
import type { RidePath } from "@/lib/alarm/ride";
import { readCsvFile } from "./input-files";

const FEED_DIRECTORY = path.join(__dirname, "../../content/transit");
const BUS_ROUTE_TYPE = "3";

export interface FeedPattern extends RidePath {
  regions: string[];
}

function readTable<Shape extends z.ZodRawShape>(name: string, shape: Shape) {
  return readCsvFile(path.join(FEED_DIRECTORY, `${name}.txt`), z.object(shape));
}

function parseSeconds(time: string): number {
  return time.split(":").reduce((total, part) => total * 60 + Number(part), 0);
}

function getRow<Row>(rows: Map<string, Row>, column: string, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new Error(`${column}=${id} is not defined in the feed`);
  return row;
}

/** Returns every pattern of the project's GTFS feed. */
export function readFeedPatterns(): FeedPattern[] {
  const text = z.string();
  const degrees = z.coerce.number();
  const routes = readTable("routes", { route_id: text, route_type: text, regions: text });
  const trips = readTable("trips", { route_id: text, trip_id: text });
  const stops = readTable("stops", { stop_id: text, stop_lat: degrees, stop_lon: degrees });
  const stopTimes = readTable("stop_times", { trip_id: text, stop_id: text, arrival_time: text });
  const routesById = new Map(routes.map((route) => [route.route_id, route]));
  const stopsById = new Map(stops.map((stop) => [stop.stop_id, stop]));

  const patterns = new Map<string, FeedPattern>();
  for (const trip of trips) {
    const route = getRow(routesById, "route_id", trip.route_id);
    const mode = route.route_type === BUS_ROUTE_TYPE ? "bus" : "subway";
    patterns.set(trip.trip_id, { mode, regions: route.regions.split(" "), stops: [] });
  }
  for (const row of stopTimes) {
    const { stop_lat: lat, stop_lon: lng } = getRow(stopsById, "stop_id", row.stop_id);
    const offsetSeconds = parseSeconds(row.arrival_time);
    getRow(patterns, "trip_id", row.trip_id).stops.push({ lat, lng, offsetSeconds });
  }
  return [...patterns.values()];
}

export function readRailLines(): RidePath[] {
  return readFeedPatterns().filter(({ mode }) => mode === "subway");
}
