import { defineRoute } from "@/dev/api/define-route";
import { PLACES } from "@/dev/api/fixtures/places";

export const routes = [
  defineRoute("get", "/ratings/{target_type}/{target_id}", ({ pathParams }) => {
    const place = PLACES.find(({ id }) => id === pathParams.target_id);
    return { ratingAvg: place?.ratingAvg ?? null, ratingCount: place?.ratingCount ?? 0 };
  }),
  defineRoute("post", "/ratings", ({ body }) => ({ ratingAvg: body.stars, ratingCount: 1 })),
];
