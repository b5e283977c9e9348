import type { Schemas } from "@/lib/api/types";

export type Season = Schemas["Season"];
export type Theme = Schemas["Theme"];
export type ThemeDetail = Schemas["ThemeDetail"];
export type SignatureRoute = Schemas["SignatureRoute"];
export type SignatureRouteDetail = Schemas["SignatureRouteDetail"];
