import { type ApiClient, readReply } from "./client";
import type { Schemas } from "./types";

export function fetchPlan(api: ApiClient, body: Schemas["PlanRequest"]): Promise<Schemas["Plan"]> {
  return readReply(api.POST("/plans", { body }));
}

export function fetchIndoorDay(
  api: ApiClient,
  body: Schemas["IndoorDayRequest"],
): Promise<Schemas["Plan"]> {
  return readReply(api.POST("/plans/indoor-day", { body }));
}

export function resolveTrip(
  api: ApiClient,
  body: Schemas["ResolveRequest"],
): Promise<Schemas["ResolvedTrip"]> {
  return readReply(api.POST("/plans/resolve", { body }));
}

export function fetchBestOrder(
  api: ApiClient,
  body: Schemas["BestOrderRequest"],
): Promise<Schemas["BestOrder"]> {
  return readReply(api.POST("/plans/best-order", { body }));
}

export async function fetchAlternatives(
  api: ApiClient,
  body: Schemas["AlternativesRequest"],
): Promise<Schemas["AlternativePlace"][]> {
  return (await readReply(api.POST("/plans/alternatives", { body }))).items;
}
