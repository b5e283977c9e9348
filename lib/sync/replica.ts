import type { StoreApi } from "zustand";
import type { LocalCollection, Records } from "./collection";
import { enqueueChanges, requeueRejectedWrites } from "./queue";
import { type CollectionName, getRecordKey, type SyncState } from "./state";

/** One device's copy of an account's data. */
export interface Replica {
  store: StoreApi<SyncState>;
  collections: ReadonlyMap<CollectionName, LocalCollection>;
}

function enqueueRecords({ store }: Replica, collection: CollectionName, records: Records): void {
  const changes = Object.entries(records).map(([recordId, data]) => ({
    collection,
    recordId,
    data,
  }));
  store.setState((state) => enqueueChanges(state, changes));
}

function hasMissingRecords({ store, collections }: Replica): boolean {
  const { revisions, queue } = store.getState();
  const storedRecords = [...collections].flatMap(([collection, { getRecords }]) =>
    Object.keys(getRecords()).map((recordId) => ({ collection, recordId })),
  );
  const knownKeys = new Set([...storedRecords, ...queue].map(getRecordKey));
  return Object.keys(revisions).some((key) => !knownKeys.has(key));
}

/** Runs after sign-in and at each start of the app. */
export function prepareReplica(replica: Replica, createClientId: () => string): void {
  const { store, collections } = replica;
  if (store.getState().clientId === "") {
    // What the guest has stored is queued, and so merges into the account.
    for (const [name, collection] of collections)
      enqueueRecords(replica, name, collection.getRecords());
    store.setState({ clientId: createClientId() });
  }
  // The records of a quarantined store are downloaded again.
  if (hasMissingRecords(replica)) store.setState({ cursor: 0 });
  store.setState(requeueRejectedWrites);
}

/** Queues every local change until the returned function is called. */
export function trackLocalChanges(replica: Replica): () => void {
  const subscriptions = [...replica.collections].map(([name, collection]) =>
    collection.observeLocalChanges((changes) => enqueueRecords(replica, name, changes)),
  );
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
