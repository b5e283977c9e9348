import { replaceEqualDeep } from "@tanstack/react-query";
import type { z } from "zod";
import type { StoreApi } from "zustand";

/** Records by id. In a set of changes, null is a deletion. */
export type Records = Record<string, unknown>;

export interface LocalCollection {
  getRecords(): Records;
  /** Reports every change, local or remote. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  isValidRecord(data: unknown): boolean;
  applyRemoteChanges(changes: Records): void;
  /** Reports the changes made on this device. Returns the unsubscribe function. */
  observeLocalChanges(listener: (changes: Records) => void): () => void;
}

function findChanges(previousRecords: Records, records: Records): Records {
  const changedIds = Object.keys({ ...previousRecords, ...records }).filter(
    (id) => replaceEqualDeep(previousRecords[id], records[id]) !== previousRecords[id],
  );
  return Object.fromEntries(changedIds.map((id) => [id, records[id] ?? null]));
}

/** Makes the records in `field` of `store` syncable. The store itself knows nothing about sync. */
export function bindCollection<Field extends string, State extends Record<Field, Records>>(
  store: StoreApi<State>,
  field: Field,
  recordSchema: z.ZodType<NoInfer<State>[Field][string]>,
): LocalCollection {
  let isApplyingRemoteChanges = false;
  const getRecords = (): Records => store.getState()[field];

  function applyRemoteChanges(changes: Records): void {
    const updatedRecords = { ...getRecords() };
    for (const [id, data] of Object.entries(changes)) {
      if (data === null) delete updatedRecords[id];
      else updatedRecords[id] = recordSchema.parse(data);
    }
    // Unchanged records keep their identity, so the echo of a local write re-renders nothing.
    const records = replaceEqualDeep(getRecords(), updatedRecords);
    if (records === getRecords()) return;
    isApplyingRemoteChanges = true;
    try {
      store.setState((state) => ({ ...state, [field]: records }));
    } finally {
      isApplyingRemoteChanges = false;
    }
  }

  return {
    getRecords,
    subscribe: store.subscribe,
    applyRemoteChanges,
    isValidRecord: (data) => recordSchema.safeParse(data).success,
    observeLocalChanges: (listener) =>
      store.subscribe((state, previousState) => {
        // A store that is cleared or quarantined returns to its initial state, which deletes nothing.
        if (isApplyingRemoteChanges || state === store.getInitialState()) return;
        listener(findChanges(previousState[field], state[field]));
      }),
  };
}
