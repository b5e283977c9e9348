import type { Replica } from "./replica";
import { getRecordKey, type SyncState } from "./state";
import type { RemoteChange, SyncTransport } from "./transport";

/** A later release can write collections and records that this one cannot read. */
function isReadable({ collections }: Replica, { collection, data }: RemoteChange): boolean {
  return data === null || collections.get(collection)?.isValidRecord(data) === true;
}

function recordRevisions(state: SyncState, changes: RemoteChange[]): SyncState {
  const revisions = { ...state.revisions };
  const conflictKeys = new Set(state.conflictKeys);
  for (const change of changes) {
    const key = getRecordKey(change);
    if (change.conflictOf === null) conflictKeys.delete(key);
    else if (revisions[key] !== change.revision) conflictKeys.add(key);
    if (change.data === null) delete revisions[key];
    else revisions[key] = change.revision;
  }
  return { ...state, revisions, conflictKeys: [...conflictKeys] };
}

/** Returns the first change that was not applied. A queued write keeps its record until it is sent. */
function applyChanges(replica: Replica, changes: RemoteChange[]): RemoteChange | undefined {
  const queuedKeys = new Set(replica.store.getState().queue.map(getRecordKey));
  const applicableChanges = changes.filter(
    (change) => !queuedKeys.has(getRecordKey(change)) && isReadable(replica, change),
  );
  for (const [name, collection] of replica.collections) {
    const entries = applicableChanges
      .filter((change) => change.collection === name)
      .map((change) => [change.recordId, change.data]);
    collection.applyRemoteChanges(Object.fromEntries(entries));
  }
  replica.store.setState((state) => recordRevisions(state, applicableChanges));
  return changes.find((change) => !applicableChanges.includes(change));
}

/** The stored cursor stops before a deferred change, so the next pull downloads it again. */
export async function pullChanges(
  replica: Replica,
  transport: SyncTransport,
  signal: AbortSignal,
): Promise<void> {
  let { cursor } = replica.store.getState();
  let hasDeferredChange = false;
  while (!signal.aborted) {
    const page = await transport.fetchChanges(cursor);
    if (signal.aborted || page.cursor === cursor) return;
    const deferredChange = applyChanges(replica, page.items);
    if (!hasDeferredChange) {
      replica.store.setState({
        cursor: deferredChange ? deferredChange.revision - 1 : page.cursor,
      });
    }
    if (!page.hasMore) return;
    hasDeferredChange ||= deferredChange !== undefined;
    cursor = page.cursor;
  }
}
