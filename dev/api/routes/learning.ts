import { defineRoute } from "@/dev/api/define-route";
import { BUNDLED_MANIFEST } from "@/lib/learning/content-release";

export const routes = [defineRoute("get", "/content/manifest", () => BUNDLED_MANIFEST)];
