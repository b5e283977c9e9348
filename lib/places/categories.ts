import type { Schemas } from "@/lib/api/types";

export type Category = Schemas["Category"];

export const CATEGORIES = [
  "palace",
  "temple",
  "hanok",
  "fortress",
  "heritage",
  "museum",
  "market",
  "food",
  "cafe",
  "shopping",
  "neighborhood",
  "park",
  "garden",
  "waterside",
  "beach",
  "harbor",
  "island",
  "mountain",
  "waterfall",
  "viewpoint",
  "theme-park",
  "entertainment",
  "spa",
  "transport",
] as const satisfies readonly Category[];
