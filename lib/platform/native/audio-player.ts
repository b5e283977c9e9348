import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import type { AudioPlayerAdapter } from "@/lib/platform/audio-player";
import { runPlayback } from "@/lib/platform/playback";

const STATUS_INTERVAL_MS = 80;
export const LOAD_TIMEOUT_MS = 5_000;
// A call or unplugged headphones pause the player without a status that tells it from the end.
export const STALL_TIMEOUT_MS = 2_000;

export const nativeAudioPlayer: AudioPlayerAdapter = {
  async play(source, { rate, signal, onProgress }) {
    // Set before each sound, because recording changes the mode.
    await setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: "mixWithOthers",
    });
    return runPlayback(signal, (finish) => {
      const player = createAudioPlayer("uri" in source ? { uri: source.uri } : source.assetId, {
        updateInterval: STATUS_INTERVAL_MS,
        // iOS otherwise deactivates the session after a delay, ending a recording that follows.
        keepAudioSessionActive: true,
      });
      let timeout = setTimeout(() => finish("failed"), LOAD_TIMEOUT_MS);
      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (status.error) return finish("failed");
        if (status.didJustFinish) return finish("ended");
        if (!status.playing) return;
        clearTimeout(timeout);
        timeout = setTimeout(() => finish("stopped"), STALL_TIMEOUT_MS);
        if (status.duration > 0) onProgress?.(Math.min(status.currentTime / status.duration, 1));
      });
      try {
        player.setPlaybackRate(rate, "high");
        player.play();
      } catch {
        // iOS throws when it cannot activate the audio session, as during a call.
        finish("failed");
      }
      return () => {
        clearTimeout(timeout);
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      };
    });
  },
};
