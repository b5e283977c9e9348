import type { AudioPlayerAdapter } from "./audio-player";
import type { ConnectivityAdapter } from "./connectivity";
import type { FileCacheAdapter } from "./file-cache";
import type { HttpAdapter } from "./http";
import type { LinksAdapter } from "./links";
import type { LocationAdapter } from "./location";
import type { MapAdapter } from "./map";
import type { NotificationsAdapter } from "./notifications";
import type { RecorderAdapter } from "./recorder";
import type { RideTrackingAdapter } from "./ride-tracking";
import type { SecureStorageAdapter } from "./secure-storage";
import type { SocketAdapter } from "./socket";
import type { SpeechAdapter } from "./speech";
import type { StorageAdapter } from "./storage";

/** The phone's modules that cannot run in a browser or a test. Each entry point hands in its own set. */
export interface Adapters {
  audioPlayer: AudioPlayerAdapter;
  connectivity: ConnectivityAdapter;
  fileCache: FileCacheAdapter;
  http: HttpAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  recorder: RecorderAdapter;
  rideTracking: RideTrackingAdapter;
  secureStorage: SecureStorageAdapter;
  socket: SocketAdapter;
  speech: SpeechAdapter;
  storage: StorageAdapter;
}
