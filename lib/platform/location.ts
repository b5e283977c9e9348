export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationAdapter {
  /** Reads the while-using permission without showing a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to null without permission or when no fix arrives in time. Never shows a prompt. */
  getPosition(): Promise<Coordinates | null>;
}
