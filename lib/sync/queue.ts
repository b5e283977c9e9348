import { getRecordKey, type LocalChange, type QueuedWrite, type SyncState } from "./state";

/** Appends `changes` to the queue. Each replaces the queued write of the same record. */
export function enqueueChanges(state: SyncState, changes: LocalChange[]): SyncState {
  if (changes.length === 0) return state;
  // A backup restores an old lastSequence, and the server would ignore a reused number as a replay.
  const firstSequence = Math.max(state.lastSequence + 1, Date.now());
  const writes = changes.map(({ collection, recordId, data }, index) => ({
    collection,
    recordId,
    data,
    sequence: firstSequence + index,
  }));
  const changedKeys = new Set(changes.map(getRecordKey));
  return {
    ...state,
    lastSequence: firstSequence + writes.length - 1,
    queue: [...state.queue.filter((write) => !changedKeys.has(getRecordKey(write))), ...writes],
  };
}

/** A write that replaced one of `sentWrites` has another sequence number, and so stays queued. */
export function acknowledgeWrites(state: SyncState, sentWrites: QueuedWrite[]): SyncState {
  const sequences = new Set(sentWrites.map((write) => write.sequence));
  return { ...state, queue: state.queue.filter((write) => !sequences.has(write.sequence)) };
}

export function rejectWrite(state: SyncState, sequence: number, rejectionCode: string): SyncState {
  const queue = state.queue.map((write) =>
    write.sequence === sequence ? { ...write, rejectionCode } : write,
  );
  return { ...state, queue };
}

export function requeueRejectedWrites(state: SyncState): SyncState {
  const rejectedWrites = state.queue.filter((write) => write.rejectionCode);
  return enqueueChanges(state, rejectedWrites);
}
