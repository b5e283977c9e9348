import { defineRoute } from "@/dev/api/define-route";
import { FRENCH_PALACE_POINT, PALACE_POINT } from "@/dev/api/fixtures/geo";

export const routes = [
  defineRoute("get", "/geo/nearest", ({ query }) =>
    query.get("lang") === "fr" ? FRENCH_PALACE_POINT : PALACE_POINT,
  ),
];
