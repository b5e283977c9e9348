import { Asset } from "expo-asset";
import { IS_BROWSER } from "@/dev/environment";
import type { AudioPlayerAdapter } from "@/lib/platform/audio-player";
import { nativeAudioPlayer } from "@/lib/platform/native/audio-player";
import { runPlayback } from "@/lib/platform/playback";

/** In a browser, expo-audio leaves a rejection unhandled when a sound is stopped while loading. */
const browserAudioPlayer: AudioPlayerAdapter = {
  play: (source, { rate, signal, onProgress }) =>
    runPlayback(signal, (finish) => {
      const audio = new Audio("uri" in source ? source.uri : Asset.fromModule(source.assetId).uri);
      audio.playbackRate = rate;
      audio.ontimeupdate = () => onProgress?.(audio.currentTime / audio.duration);
      audio.onended = () => finish("ended");
      audio.onerror = () => finish("failed");
      audio.play().catch(() => finish("failed"));
      return () => {
        audio.ontimeupdate = null;
        audio.pause();
      };
    }),
};

export const devAudioPlayer = IS_BROWSER ? browserAudioPlayer : nativeAudioPlayer;
