import type { FakeConnectivity } from "@/dev/fakes/connectivity";
import type { HttpAdapter } from "@/lib/platform/http";
import {
  createErrorResponse,
  createJsonResponse,
  type Route,
  type RouteRequest,
} from "./define-route";

const routeFiles = require.context("./routes", false, /\.ts$/);

interface InMemoryApi extends HttpAdapter {
  /** Answers with `route` in place of the default route for the same method and path. */
  overrideRoute(route: Route): void;
  /** Returns the requests received so far for `method` and the `path` template. */
  getRequests(method: Route["method"], path: string): RouteRequest[];
}

function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(pathname);
  return match && { ...match.groups };
}

function findRoute(routes: Route[], method: string, pathname: string): Route | undefined {
  const candidates = routes.filter((route) => route.method === method.toLowerCase());
  return (
    candidates.find((route) => route.path === pathname) ??
    candidates.find((route) => matchPath(route.path, pathname))
  );
}

/** Answers from the fixtures in dev/api/routes. It implements none of the server's rules. */
export function createInMemoryApi(connectivity: FakeConnectivity): InMemoryApi {
  const routes = routeFiles.keys().flatMap((path) => routeFiles<{ routes: Route[] }>(path).routes);
  const log: { route: Route; request: RouteRequest }[] = [];

  async function fetch(httpRequest: Request): Promise<Response> {
    if (!connectivity.isOnline()) throw new TypeError("Network request failed");
    const { pathname, searchParams } = new URL(httpRequest.url);
    const route = findRoute(routes, httpRequest.method, pathname);
    if (!route) return createErrorResponse(404, "not_found");

    const hasJsonBody = httpRequest.headers.get("Content-Type") === "application/json";
    const request: RouteRequest = {
      pathParams: matchPath(route.path, decodeURIComponent(pathname)) ?? {},
      query: searchParams,
      headers: httpRequest.headers,
      body: hasJsonBody ? await httpRequest.json() : undefined,
    };
    log.push({ route, request });
    const reply = await route.handle(request);
    return reply instanceof Response ? reply : createJsonResponse(reply);
  }

  return {
    baseUrl: "http://api.test",
    fetch,
    overrideRoute: (route) => routes.unshift(route),
    getRequests: (method, path) =>
      log
        .filter(({ route }) => route.method === method && route.path === path)
        .map(({ request }) => request),
  };
}
