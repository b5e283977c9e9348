export type RecorderAdapter = object;
