export interface HttpAdapter {
  /** The API server's address, without a trailing slash. */
  baseUrl: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
}
