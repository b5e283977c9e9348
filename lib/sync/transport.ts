import type { Schemas } from "@/lib/api/types";
import type { CollectionName, QueuedWrite } from "./state";

/** The server merges these records, so their writes need no order and can share a request. */
export const MERGED_COLLECTIONS: CollectionName[] = ["progress", "practiceDates"];

export type RemoteChange = Schemas["SyncChange"];

/** One write, or several of one collection in `MERGED_COLLECTIONS`. */
export type WriteBatch = [QueuedWrite, ...QueuedWrite[]];

export interface WriteOrigin {
  clientId: string;
  sequence: number;
  baseRevision: number;
}

export interface SyncTransport {
  sendWrites(writes: WriteBatch, origin: WriteOrigin): Promise<unknown>;
  fetchChanges(cursor: number): Promise<Schemas["SyncChanges"]>;
}
