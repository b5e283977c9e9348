import type { Adapters } from "@/lib/platform/adapters";
import { nativeAudioPlayer } from "./audio-player";
import { nativeConnectivity } from "./connectivity";
import { nativeFileCache } from "./file-cache";
import { createNativeHttp, getApiUrl } from "./http";
import { nativeLinks } from "./links";
import { nativeLocation } from "./location";
import { nativeMap } from "./map";
import { nativeNotifications } from "./notifications";
import { nativeRecorder } from "./recorder";
import { nativeRideTracking } from "./ride-tracking";
import { nativeSecureStorage } from "./secure-storage";
import { nativeSocket } from "./socket";
import { nativeSpeech } from "./speech";
import { nativeStorage } from "./storage";

export const nativeAdapters: Adapters = {
  http: createNativeHttp(getApiUrl()),
  audioPlayer: nativeAudioPlayer,
  connectivity: nativeConnectivity,
  fileCache: nativeFileCache,
  links: nativeLinks,
  location: nativeLocation,
  map: nativeMap,
  notifications: nativeNotifications,
  recorder: nativeRecorder,
  rideTracking: nativeRideTracking,
  secureStorage: nativeSecureStorage,
  socket: nativeSocket,
  speech: nativeSpeech,
  storage: nativeStorage,
};
