import { z } from "zod";

const COLLECTION_NAMES = [
  "trips",
  "taxiCards",
  "bookmarks",
  "favoritePhrases",
  "progress",
  "practiceDates",
  "ratings",
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

export interface RecordReference {
  collection: CollectionName;
  recordId: string;
}

const queuedWriteSchema = z.object({
  collection: z.enum(COLLECTION_NAMES),
  recordId: z.string(),
  /** The request body, or null for a deletion. */
  data: z.unknown(),
  sequence: z.int(),
  /** The error code with which the server refused this write. It is then skipped until a retry. */
  rejectionCode: z.string().optional(),
});

export const syncStateSchema = z.object({
  /** Empty until the device's first sign-in to this account. */
  clientId: z.string(),
  lastSequence: z.int(),
  /** Ordered by `sequence`, with at most one write per record. */
  queue: z.array(queuedWriteSchema),
  /** Every change up to this revision of the account has been applied. */
  cursor: z.int(),
  /** The last applied revision of each undeleted record, by `getRecordKey`. */
  revisions: z.record(z.string(), z.int()),
  /** The keys of conflict copies that the user has not yet acknowledged. */
  conflictKeys: z.array(z.string()),
});

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
export type LocalChange = RecordReference & { data: unknown };

export const INITIAL_SYNC_STATE: SyncState = {
  clientId: "",
  lastSequence: 0,
  queue: [],
  cursor: 0,
  revisions: {},
  conflictKeys: [],
};

export function getRecordKey({ collection, recordId }: RecordReference): string {
  return `${collection}/${recordId}`;
}

export function isKeyInCollection(key: string, collection: CollectionName): boolean {
  return key.startsWith(getRecordKey({ collection, recordId: "" }));
}
