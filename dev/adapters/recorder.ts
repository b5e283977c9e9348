import { IS_BROWSER } from "@/dev/environment";
import { nativeRecorder } from "@/lib/platform/native/recorder";
import { type RecorderAdapter, SILENCE_DB } from "@/lib/platform/recorder";

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return Math.max(SILENCE_DB, 10 * Math.log10(meanSquare));
}

/** Records WebM. expo-file-system, through which the phone reads its recording, has no web build. */
const browserRecorder: RecorderAdapter = {
  async isPermissionDenied() {
    return (await navigator.permissions.query({ name: "microphone" })).state === "denied";
  },

  async requestPermission() {
    try {
      closeStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return true;
    } catch {
      return false;
    }
  },

  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const pendingBlob = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    const startTimeMs = Date.now();
    const getDurationMs = () => Date.now() - startTimeMs;
    return {
      getStatus: () => ({ durationMs: getDurationMs(), levelDb: measureLevelDb(analyser) }),
      async stopRecording() {
        const durationMs = getDurationMs();
        recorder.stop();
        closeStream(stream);
        await audioContext.close();
        const blob = await pendingBlob;
        const uri = URL.createObjectURL(blob);
        return { uri, blob, durationMs, deleteFile: () => URL.revokeObjectURL(uri) };
      },
    };
  },
};

export const devRecorder = IS_BROWSER ? browserRecorder : nativeRecorder;
