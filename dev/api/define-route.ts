import type {
  HttpMethod,
  MediaType,
  OperationRequestBodyContent,
  PathsWithMethod,
  SuccessResponse,
} from "openapi-typescript-helpers";
import type { paths } from "@/lib/api/schema";
import type { Schemas } from "@/lib/api/types";

export interface RouteRequest<Body = unknown> {
  pathParams: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  body: Body;
}

export interface Route {
  method: HttpMethod;
  /** The path template from the OpenAPI file. */
  path: string;
  handle(request: RouteRequest): unknown;
}

type Reply<Operation> = Operation extends {
  responses: infer Responses extends Record<number, unknown>;
}
  ? SuccessResponse<Responses, MediaType> | Response
  : never;

/** Declares a route whose request body and reply are checked against the generated types. */
export function defineRoute<Method extends HttpMethod, Path extends PathsWithMethod<paths, Method>>(
  method: Method,
  path: Path,
  handle: (
    request: RouteRequest<OperationRequestBodyContent<paths[Path][Method]>>,
  ) => NoInfer<Reply<paths[Path][Method]> | Promise<Reply<paths[Path][Method]>>>,
): Route {
  return { method, path, handle };
}

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}

export function createErrorResponse(
  status: number,
  code: string,
  field: string | null = null,
): Response {
  const body: Schemas["ErrorResponse"] = {
    code,
    message: `Fixture error with code=${code}`,
    field,
  };
  return createJsonResponse(body, status);
}

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}
