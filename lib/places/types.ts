import type { Schemas } from "@/lib/api/types";

export type PlaceSummary = Schemas["PlaceSummary"];
export type PlaceDetail = Schemas["PlaceDetail"];
export type OpenState = Schemas["OpenState"];
export type ScheduleDay = Schemas["ScheduleDay"];
export type Closure = PlaceDetail["closures"][number];
export type SearchChip = Schemas["Chip"];
