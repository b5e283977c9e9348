import type { Adapters } from "@/lib/platform/adapters";
import { nativeLocation } from "@/lib/platform/native/location";
import { nativeSocket } from "@/lib/platform/native/socket";
import { devAudioPlayer } from "./audio-player";
import { devConnectivity } from "./connectivity";
import { devFileCache } from "./file-cache";
import { devHttp } from "./http";
import { devLinks } from "./links";
import { devMap } from "./map";
import { devNotifications } from "./notifications";
import { devRecorder } from "./recorder";
import { devRideTracking } from "./ride-tracking";
import { devSecureStorage } from "./secure-storage";
import { devSpeech } from "./speech";
import { devStorage } from "./storage";

/** Adapters that work both in Expo Go and in a browser. */
export const devAdapters: Adapters = {
  location: nativeLocation,
  audioPlayer: devAudioPlayer,
  connectivity: devConnectivity,
  fileCache: devFileCache,
  http: devHttp,
  links: devLinks,
  map: devMap,
  notifications: devNotifications,
  recorder: devRecorder,
  rideTracking: devRideTracking,
  secureStorage: devSecureStorage,
  socket: nativeSocket,
  speech: devSpeech,
  storage: devStorage,
};
