import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { nativeRecorder } from "@/lib/platform/native/recorder";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: ".m4a",
      numberOfChannels: 2,
      ios: { outputFormat: "aac " },
      android: { outputFormat: "mpeg4" },
    },
  },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn(function (uri) {
    Object.assign(this, { uri, exists: true, delete: jest.fn() });
  }),
}));

function mockRecorder(overrides = {}) {
  let durationMillis = 1_200;
  const recorder = {
    uri: "file:///cache/recording.m4a",
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    getStatus: () => ({ durationMillis, metering: -18 }),
    stop: async () => {
      durationMillis = 0;
    },
    release: jest.fn(),
    ...overrides,
  };
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => recorder);
  return recorder;
}

function mockPermission(status: string) {
  const response = { status, granted: status === "granted" };
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue(response);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue(response);
}

async function recordFile() {
  return (await nativeRecorder.startRecording()).stopRecording();
}

beforeEach(() => jest.clearAllMocks());

test("the recorder gets mono m4a, metering and its platform's format at the top level", async () => {
  mockRecorder();

  await nativeRecorder.startRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith({
    extension: ".m4a",
    numberOfChannels: 1,
    isMeteringEnabled: true,
    outputFormat: Platform.OS === "ios" ? "aac " : "mpeg4",
  });
});

test("recording is allowed together with playsInSilentMode", async () => {
  mockRecorder();

  await nativeRecorder.startRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
});

test("the status has the duration and the level", async () => {
  mockRecorder();

  const recording = await nativeRecorder.startRecording();

  expect(recording.getStatus()).toEqual({ durationMs: 1_200, levelDb: -18 });
});

test("the duration is read before stop resets it", async () => {
  mockRecorder();

  expect((await recordFile()).durationMs).toBe(1_200);
});

test("the upload is an expo-file-system File, which expo/fetch can read", async () => {
  const { uri } = mockRecorder();

  const { blob } = await recordFile();

  expect(blob).toBeInstanceOf(File);
  expect(blob.uri).toBe(uri);
});

test("deleteFile deletes the recording", async () => {
  mockRecorder();
  const { blob, deleteFile } = await recordFile();

  deleteFile();

  expect(blob.delete).toHaveBeenCalled();
});

test.each([
  ["a recording", {}],
  ["a failed start", { prepareToRecordAsync: () => Promise.reject(new Error("busy")) }],
  ["a failed stop", { stop: () => Promise.reject(new Error("no data")) }],
])("the recorder is released and recording is turned off after %s", async (_, overrides) => {
  const recorder = mockRecorder(overrides);

  await Promise.allSettled([recordFile()]);

  expect(recorder.release).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test("a granted permission is not requested again", async () => {
  mockPermission("granted");

  expect(await nativeRecorder.requestPermission()).toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test("a denied status counts at once on iOS, and after a refused request on Android", async () => {
  mockPermission("denied");
  expect(await nativeRecorder.isPermissionDenied()).toBe(Platform.OS === "ios");

  await nativeRecorder.requestPermission();

  expect(await nativeRecorder.isPermissionDenied()).toBe(true);
});
