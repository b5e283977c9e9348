import type { RecorderAdapter } from "@/lib/platform/recorder";

const SPEECH_LEVEL_DB = -20;

interface FakeRecorder extends RecorderAdapter {
  /** The user's answer to the prompt, or their later choice in Settings. */
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  /** Makes startRecording reject, as during a phone call. */
  isMicrophoneBusy: boolean;
  isRecording: boolean;
  /** The recordings that have not been deleted. */
  fileUris: Set<string>;
}

/** A recording lasts as long as the test advances the clock. */
export function createFakeRecorder(): FakeRecorder {
  const recorder: FakeRecorder = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    isMicrophoneBusy: false,
    isRecording: false,
    fileUris: new Set(),
    isPermissionDenied: async () =>
      recorder.permissionRequestCount > 0 && !recorder.isPermissionGranted,
    async requestPermission() {
      recorder.permissionRequestCount += 1;
      return recorder.isPermissionGranted;
    },
    async startRecording() {
      if (recorder.isMicrophoneBusy) throw new Error("isMicrophoneBusy=true");
      recorder.isRecording = true;
      const startTimeMs = Date.now();
      const uri = `file:///recording-${startTimeMs}.m4a`;
      return {
        getStatus: () => ({ durationMs: Date.now() - startTimeMs, levelDb: SPEECH_LEVEL_DB }),
        async stopRecording() {
          recorder.isRecording = false;
          recorder.fileUris.add(uri);
          return {
            uri,
            blob: new Blob([uri]),
            durationMs: Date.now() - startTimeMs,
            deleteFile: () => recorder.fileUris.delete(uri),
          };
        },
      };
    },
  };
  return recorder;
}
