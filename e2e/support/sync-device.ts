import { createApiClient } from "@/lib/api/client";
import { isOfflineError } from "@/lib/api/errors";
import { createSyncTransport } from "@/lib/api/sync";
import { pullChanges } from "@/lib/sync/pull";
import { pushWrites } from "@/lib/sync/push";
import { startReplica } from "@/tests/support/replica";
import { API_URL } from "./addresses";

export const FAULTS = ["none", "droppedRequest", "droppedReply", "delayedRequest"];

/** A device without a user interface, on a network that fails as a test prescribes. */
export function createSyncDevice(token: string) {
  let replica = startReplica();
  let pendingFaults = [];
  const delayedRequests = [];

  async function fetchWithFaults(request: Request) {
    const fault = pendingFaults.shift() ?? "none";
    if (fault === "none") return fetch(request);
    if (fault === "droppedReply") await (await fetch(request)).text();
    if (fault === "delayedRequest") delayedRequests.push(request);
    throw new TypeError(`Network request failed with fault=${fault}`);
  }

  async function runSync(faults) {
    pendingFaults = [...faults];
    const api = createApiClient({ baseUrl: API_URL, fetch: fetchWithFaults }, token);
    const { signal } = new AbortController();
    await pushWrites(replica, createSyncTransport(api), signal);
    // A request that timed out reaches the server after the writes that followed it.
    for (const request of delayedRequests.splice(0)) await (await fetch(request)).text();
    await pullChanges(replica, createSyncTransport(api), signal);
  }

  return {
    getRecords: () => replica.recordStore.getState(),
    getQueue: () => replica.store.getState().queue,
    getConflictKeys: () => replica.store.getState().conflictKeys,
    writeRecord: (collection, recordId, data) => replica.writeRecord(collection, recordId, data),
    completeSync: () => runSync([]),
    attemptSync: (faults) =>
      runSync(faults).catch((error) => {
        if (!isOfflineError(error)) throw error;
      }),
    restartApp() {
      replica = startReplica(replica.createSnapshot());
    },
  };
}
