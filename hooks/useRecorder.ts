import { useCallback, useEffect, useRef, useState } from "react";
import { captureRecording, type Recording } from "@/lib/recording/capture";
import { getDurationRejection, type Rejection } from "@/lib/recording/rejections";
import { stopPlayback, waitForPlaybackEnd } from "@/stores/playback";
import { setMeterReading } from "@/stores/recording-meter";
import { useAdapters } from "./useAdapters";
import { useMicrophonePermission } from "./useMicrophonePermission";
import { useScreenExit } from "./useScreenExit";

interface RecorderState {
  phase: "idle" | "starting" | "recording";
  /** The latest recording of a valid duration. Its file is deleted when replaced, and on unmount. */
  recording?: Recording;
  rejection?: Rejection;
}

export interface Recorder extends RecorderState {
  isDenied: boolean;
  startRecording: () => void;
  stopRecording: () => void;
}

interface Capture {
  controller: AbortController;
  isDiscarded: boolean;
}

/** Leaving the screen or the app discards a running recording without calling `onRecorded`. */
export function useRecorder(onRecorded: (recording: Recording) => void): Recorder {
  const { recorder } = useAdapters();
  const { isDenied, requestPermission } = useMicrophonePermission();
  const [state, setState] = useState<RecorderState>({ phase: "idle" });
  const captureRef = useRef<Capture>(null);
  // `state` is stale for a second press that precedes the next render.
  const isBusyRef = useRef(false);

  useEffect(() => () => state.recording?.deleteFile(), [state.recording]);

  const isBlurredRef = useScreenExit(
    useCallback(() => {
      if (!captureRef.current) return;
      captureRef.current.isDiscarded = true;
      captureRef.current.controller.abort();
    }, []),
  );

  async function recordAttempt(): Promise<Omit<RecorderState, "phase">> {
    // Android's prompt moves the app to the background, so the capture is created after it.
    if (!(await requestPermission()) || isBlurredRef.current) return {};
    const capture: Capture = { controller: new AbortController(), isDiscarded: false };
    captureRef.current = capture;
    // A sound that is still starting would switch the audio session away from recording.
    await waitForPlaybackEnd();
    const recording = await captureRecording(recorder, {
      signal: capture.controller.signal,
      onReading(reading) {
        setMeterReading(reading);
        if (reading.levelsDb.length === 1) setState({ phase: "recording" });
      },
    });
    const rejection = getDurationRejection(recording.durationMs);
    if (!capture.isDiscarded && !rejection) return { recording };
    recording.deleteFile();
    return capture.isDiscarded ? {} : { rejection };
  }

  async function startRecording(): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    stopPlayback();
    setState({ phase: "starting" });
    try {
      const result = await recordAttempt();
      setState({ phase: "idle", ...result });
      if (result.recording) onRecorded(result.recording);
    } catch {
      setState({ phase: "idle", rejection: "recorderFailed" });
    } finally {
      isBusyRef.current = false;
    }
  }

  return {
    ...state,
    isDenied,
    startRecording,
    stopRecording: () => captureRef.current?.controller.abort(),
  };
}
