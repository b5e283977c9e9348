import { createInMemoryApi } from "@/dev/api/in-memory-api";
import type { Adapters } from "@/lib/platform/adapters";
import { createFakeAudioPlayer } from "./audio-player";
import { createFakeConnectivity } from "./connectivity";
import { createFakeFileCache } from "./file-cache";
import { createFakeLinks } from "./links";
import { createFakeLocation } from "./location";
import { createFakeMap } from "./map";
import { createFakeNotifications } from "./notifications";
import { createFakeRecorder } from "./recorder";
import { createFakeRideTracking } from "./ride-tracking";
import { createFakeSecureStorage } from "./secure-storage";
import { createFakeSocket } from "./socket";
import { createFakeSpeech } from "./speech";
import { createFakeStorage } from "./storage";

/** Creates in-memory adapters, each with the controls that a test needs. */
export function createFakeAdapters() {
  const connectivity = createFakeConnectivity();
  return {
    connectivity,
    http: createInMemoryApi(connectivity),
    audioPlayer: createFakeAudioPlayer(),
    fileCache: createFakeFileCache(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    map: createFakeMap(),
    notifications: createFakeNotifications(),
    recorder: createFakeRecorder(),
    rideTracking: createFakeRideTracking(),
    secureStorage: createFakeSecureStorage(),
    socket: createFakeSocket(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
