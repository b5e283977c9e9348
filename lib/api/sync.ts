import type { CollectionName } from "@/lib/sync/state";
import type { SyncTransport, WriteBatch, WriteOrigin } from "@/lib/sync/transport";
import { type ApiClient, readReply } from "./client";
import type { Schemas } from "./types";

type WriteSender = (api: ApiClient, writes: WriteBatch, query: WriteOrigin) => Promise<unknown>;

// A queued body is stored JSON, possibly of an earlier release, so the server validates it.
const WRITE_SENDERS: Record<CollectionName, WriteSender> = {
  trips(api, [{ recordId, data }], query) {
    const params = { path: { trip_id: recordId }, query };
    if (data === null) return readReply(api.DELETE("/trips/{trip_id}", { params }));
    return readReply(api.PUT("/trips/{trip_id}", { params, body: data as Schemas["TripWrite"] }));
  },
  taxiCards(api, [{ recordId, data }], query) {
    const params = { path: { card_id: recordId }, query };
    if (data === null) return readReply(api.DELETE("/taxi-cards/{card_id}", { params }));
    const body = data as Schemas["TaxiCardWrite"];
    return readReply(api.PUT("/taxi-cards/{card_id}", { params, body }));
  },
  bookmarks(api, [{ recordId, data }], query) {
    const params = { path: { place_id: recordId }, query };
    if (data === null) return readReply(api.DELETE("/bookmarks/{place_id}", { params }));
    const body = data as Schemas["Membership"];
    return readReply(api.PUT("/bookmarks/{place_id}", { params, body }));
  },
  favoritePhrases(api, [{ recordId, data }], query) {
    const params = { path: { phrase_id: recordId }, query };
    if (data === null) return readReply(api.DELETE("/favorite-phrases/{phrase_id}", { params }));
    const body = data as Schemas["Membership"];
    return readReply(api.PUT("/favorite-phrases/{phrase_id}", { params, body }));
  },
  progress(api, writes) {
    const items = writes.map(({ recordId, data }) => ({
      ...(data as Schemas["ProgressItem-Input"]),
      itemId: recordId,
    }));
    return readReply(api.POST("/progress/merge", { body: { items } }));
  },
  practiceDates(api, writes) {
    const practiceDates = writes.map(({ recordId, data }) => ({
      ...(data as Schemas["PracticeDate"]),
      date: recordId,
    }));
    return readReply(api.POST("/progress/merge", { body: { practiceDates } }));
  },
  ratings: (api, [{ data }], query) =>
    readReply(api.POST("/ratings", { params: { query }, body: data as Schemas["Rating"] })),
};

export function createSyncTransport(
  accountApi: ApiClient,
  onRatingSaved?: (ratingId: string) => void,
): SyncTransport {
  return {
    async sendWrites(writes, origin) {
      const [{ collection, recordId }] = writes;
      await WRITE_SENDERS[collection](accountApi, writes, origin);
      if (collection === "ratings") onRatingSaved?.(recordId);
    },
    fetchChanges: (cursor) =>
      readReply(accountApi.GET("/sync/changes", { params: { query: { cursor } } })),
  };
}
