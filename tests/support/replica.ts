import { randomUUID } from "node:crypto";
import { z } from "zod";
import { createStore } from "zustand";
import { bindCollection } from "@/lib/sync/collection";
import { prepareReplica, trackLocalChanges } from "@/lib/sync/replica";
import { INITIAL_SYNC_STATE, syncStateSchema } from "@/lib/sync/state";

const EMPTY_RECORDS = {
  trips: {},
  taxiCards: {},
  bookmarks: {},
  favoritePhrases: {},
  progress: {},
  practiceDates: {},
  ratings: {},
};

/** Starts the sync layer on its own stores, so that a test can run several devices at once. */
export function startReplica({ records = {}, syncState = INITIAL_SYNC_STATE } = {}) {
  const recordStore = createStore(() => EMPTY_RECORDS);
  recordStore.setState(records);
  const replica = {
    store: createStore(() => syncStateSchema.parse(syncState)),
    collections: new Map(
      Object.keys(EMPTY_RECORDS).map((name) => [
        name,
        bindCollection(recordStore, name, z.looseObject({})),
      ]),
    ),
  };
  prepareReplica(replica, randomUUID);
  trackLocalChanges(replica);
  return {
    ...replica,
    recordStore,
    /** Saves `data` as the user would, or deletes the record if it is null. */
    writeRecord(collection, recordId, data) {
      const { [recordId]: _previous, ...others } = recordStore.getState()[collection];
      recordStore.setState({ [collection]: data ? { ...others, [recordId]: data } : others });
    },
    /** Returns the argument that restarts this device. */
    createSnapshot: () =>
      JSON.parse(
        JSON.stringify({ records: recordStore.getState(), syncState: replica.store.getState() }),
      ),
  };
}
