import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { type RecordedFile, type RecorderAdapter, SILENCE_DB } from "@/lib/platform/recorder";

let wasRequestRefused = false;

function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    // iOS rejects allowsRecording without playsInSilentMode.
    playsInSilentMode: true,
    interruptionMode: allowsRecording ? "doNotMix" : "mixWithOthers",
  });
}

function createRecorder(): AudioRecorder {
  const { ios, android, web: _web, ...commonOptions } = RecordingPresets.HIGH_QUALITY;
  // Unlike useAudioRecorder, the constructor reads the platform's options from the top level.
  return new AudioModule.AudioRecorder({
    ...commonOptions,
    ...(Platform.OS === "ios" ? ios : android),
    numberOfChannels: 1,
    isMeteringEnabled: true,
  });
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setRecordingAllowed(false);
}

async function finishRecording(recorder: AudioRecorder): Promise<RecordedFile> {
  try {
    // stop() resets durationMillis to 0.
    const durationMs = recorder.getStatus().durationMillis;
    await recorder.stop();
    if (!recorder.uri) throw new Error(`Recorder with id=${recorder.id} has no uri`);
    // expo/fetch rejects React Native's `{ uri }` form part, and reads a File through bytes().
    const file = new File(recorder.uri);
    return {
      uri: file.uri,
      blob: file,
      durationMs,
      deleteFile() {
        if (file.exists) file.delete();
      },
    };
  } finally {
    await releaseRecorder(recorder);
  }
}

export const nativeRecorder: RecorderAdapter = {
  async isPermissionDenied() {
    const { status } = await getRecordingPermissionsAsync();
    // Android also reports an expired "Only this time" grant as denied, although it prompts again.
    return status === "denied" && (Platform.OS === "ios" || wasRequestRefused);
  },

  async requestPermission() {
    // A request pauses the Android activity even when it shows no prompt.
    if ((await getRecordingPermissionsAsync()).granted) return true;
    const { granted } = await requestRecordingPermissionsAsync();
    wasRequestRefused = !granted;
    return granted;
  },

  async startRecording() {
    const recorder = createRecorder();
    try {
      await setRecordingAllowed(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    return {
      getStatus() {
        const { durationMillis, metering } = recorder.getStatus();
        return { durationMs: durationMillis, levelDb: metering ?? SILENCE_DB };
      },
      stopRecording: () => finishRecording(recorder),
    };
  },
};
