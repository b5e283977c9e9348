import path from "node:path";
import { z } from "zod";
import type { RidePath } from "@/lib/alarm/ride";
import { readCsvFile } from "./input-files";

const FEED_DIRECTORY = path.join(__dirname, "../../content/transit");
const BUS_ROUTE_TYPE = "3";

function readTable<Shape extends z.ZodRawShape>(name: string, shape: Shape) {
  return readCsvFile(path.join(FEED_DIRECTORY, `${name}.txt`), z.object(shape));
}

function parseSeconds(time: string): number {
  return time.split(":").reduce((total, part) => total * 60 + Number(part), 0);
}

/** Returns every rail pattern of the project's GTFS feed. */
export function readRailLines(): RidePath[] {
  const text = z.string();
  const degrees = z.coerce.number();
  const routes = readTable("routes", { route_id: text, route_type: text });
  const trips = readTable("trips", { route_id: text, trip_id: text });
  const stops = readTable("stops", { stop_id: text, stop_lat: degrees, stop_lon: degrees });
  const stopTimes = readTable("stop_times", { trip_id: text, stop_id: text, arrival_time: text });
  const routeTypes = new Map(routes.map((route) => [route.route_id, route.route_type]));
  const positions = new Map(
    stops.map((stop) => [stop.stop_id, { lat: stop.stop_lat, lng: stop.stop_lon }]),
  );

  return trips
    .filter((trip) => routeTypes.get(trip.route_id) !== BUS_ROUTE_TYPE)
    .map((trip) => ({
      mode: "subway",
      stops: stopTimes
        .filter((row) => row.trip_id === trip.trip_id)
        .map((row) => {
          const position = positions.get(row.stop_id);
          if (!position) throw new Error(`stop_id=${row.stop_id} is not in stops.txt`);
          return { ...position, offsetSeconds: parseSeconds(row.arrival_time) };
        }),
    }));
}
