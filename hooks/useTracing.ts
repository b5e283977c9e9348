import { useState } from "react";
import type { Point, Stroke } from "@/lib/hangul/strokes";
import { checkTrace, type TraceVerdict } from "@/lib/hangul/tracing";
import { playHaptic } from "@/lib/haptics";
import { recordPractice } from "@/stores/practice-dates";

export type TracingStatus = Exclude<TraceVerdict, "correct"> | "ready" | "complete";

interface TracingState {
  tracedCount: number;
  status: TracingStatus;
}

interface Tracing extends TracingState {
  submitTrace: (points: Point[]) => void;
  restartTracing: () => void;
}

const INITIAL_STATE: TracingState = { tracedCount: 0, status: "ready" };

export function useTracing(strokes: Stroke[]): Tracing {
  const [state, setState] = useState(INITIAL_STATE);

  function submitTrace(points: Point[]): void {
    const verdict = checkTrace(points, strokes, state.tracedCount);
    if (verdict !== "correct") {
      playHaptic("error");
      setState({ ...state, status: verdict });
      return;
    }
    const tracedCount = state.tracedCount + 1;
    const isComplete = tracedCount === strokes.length;
    playHaptic(isComplete ? "success" : "impact");
    if (isComplete) recordPractice();
    setState({ tracedCount, status: isComplete ? "complete" : "ready" });
  }

  return { ...state, submitTrace, restartTracing: () => setState(INITIAL_STATE) };
}
