/** The level that a recorder reports for digital silence, in dBFS. */
export const SILENCE_DB = -160;

export interface RecordedFile {
  /** For playback. */
  uri: string;
  /** For a FormData upload. */
  blob: Blob;
  durationMs: number;
  deleteFile(): void;
}

export interface ActiveRecording {
  getStatus(): { durationMs: number; levelDb: number };
  /** Releases the microphone, also when it rejects. */
  stopRecording(): Promise<RecordedFile>;
}

export interface RecorderAdapter {
  /** Resolves to false until the user has refused the microphone. Never shows a prompt. */
  isPermissionDenied(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<ActiveRecording>;
}
