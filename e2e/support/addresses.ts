export const API_PORT = 8100;
export const APP_PORT = 8101;

/** Setting either variable reuses a running server in place of starting one. */
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
