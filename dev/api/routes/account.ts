import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
  defineRoute,
} from "@/dev/api/define-route";
import { SESSION_GRANT, SIGN_IN_CODE } from "@/dev/api/fixtures/account";

export const routes = [
  defineRoute("post", "/auth/request-code", () => ({ expiresInSeconds: 600 })),
  defineRoute("post", "/auth/verify", ({ body }) =>
    body.code === SIGN_IN_CODE ? SESSION_GRANT : createErrorResponse(401, "invalid_code"),
  ),
  defineRoute("post", "/auth/sign-out", createEmptyResponse),
  defineRoute("delete", "/account", createEmptyResponse),
  defineRoute("get", "/sync/changes", ({ query }) => ({
    items: [],
    cursor: Number(query.get("cursor")),
    hasMore: false,
  })),
  defineRoute("post", "/progress/merge", ({ body }) => createJsonResponse(body)),
  defineRoute("put", "/trips/{trip_id}", ({ body }) => createJsonResponse(body)),
  defineRoute("delete", "/trips/{trip_id}", createEmptyResponse),
  defineRoute("put", "/taxi-cards/{card_id}", ({ body }) => createJsonResponse(body)),
  defineRoute("delete", "/taxi-cards/{card_id}", createEmptyResponse),
  defineRoute("put", "/bookmarks/{place_id}", createEmptyResponse),
  defineRoute("delete", "/bookmarks/{place_id}", createEmptyResponse),
  defineRoute("put", "/favorite-phrases/{phrase_id}", createEmptyResponse),
  defineRoute("delete", "/favorite-phrases/{phrase_id}", createEmptyResponse),
];
