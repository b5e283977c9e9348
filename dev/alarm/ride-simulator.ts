import type { FixListener } from "@/lib/platform/ride-tracking";
import { getRunningAlarm } from "@/stores/alarm";
import { getPositionAtOffset } from "./ride-motion";

const FIX_INTERVAL_MS = 500;
const SPEED_FACTOR = 30;
const BUTTON_STYLE = `position: fixed; right: 0; bottom: 84px; min-height: 32px; padding: 0 12px;
  border: 0; border-radius: 16px 0 0 16px; background: #4c1d95; color: #fff;
  font: 600 12px system-ui, sans-serif; cursor: pointer`;

/**
 * Adds a button to the browser's page that drives the running alarm's ride at SPEED_FACTOR.
 * Returns the function that removes it.
 */
export function mountRideSimulator(onFixes: FixListener): () => void {
  const button = document.createElement("button");
  let offsetSeconds = getRunningAlarm()?.tracker.progress.offsetSeconds ?? 0;
  let isMoving = false;

  function setMoving(shouldMove: boolean): void {
    isMoving = shouldMove;
    button.textContent = isMoving ? "Pause simulation" : "Simulate ride";
  }

  const interval = setInterval(() => {
    const alarm = getRunningAlarm();
    if (!isMoving || !alarm) return;
    offsetSeconds += (FIX_INTERVAL_MS / 1000) * SPEED_FACTOR;
    const position = getPositionAtOffset(alarm.ride, offsetSeconds);
    onFixes([{ ...position, accuracyMeters: 5, timestampMs: Date.now() }]);
  }, FIX_INTERVAL_MS);

  setMoving(false);
  button.style.cssText = BUTTON_STYLE;
  button.id = "ride-simulator";
  button.addEventListener("click", () => setMoving(!isMoving));
  document.body.append(button);
  return () => {
    clearInterval(interval);
    button.remove();
  };
}
