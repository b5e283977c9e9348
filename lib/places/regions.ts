import type { Schemas } from "@/lib/api/types";

export type Region = Schemas["Region"];

export const REGIONS = [
  "seoul",
  "busan",
  "gyeonggi",
  "incheon",
  "daejeon",
  "ulsan",
  "sokcho",
  "yangyang",
  "gangneung",
  "seoraksan",
] as const satisfies readonly Region[];
