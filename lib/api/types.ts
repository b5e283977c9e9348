import type { components } from "./schema";

/** The server's request and reply models, by their names in server/openapi.json. */
export type Schemas = components["schemas"];
