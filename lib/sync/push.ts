import { ApiError } from "@/lib/api/errors";
import { acknowledgeWrites, rejectWrite } from "./queue";
import type { Replica } from "./replica";
import { getRecordKey, type QueuedWrite } from "./state";
import { MERGED_COLLECTIONS, type SyncTransport, type WriteBatch } from "./transport";

const MAX_BATCH_SIZE = 500;
/** Repeating a request that got one of these would get the same reply. */
const REJECTION_STATUSES = [400, 404, 409, 413, 422];

function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && REJECTION_STATUSES.includes(error.status ?? 0);
}

function selectBatch(queue: QueuedWrite[], maxBatchSize: number): WriteBatch | null {
  const [firstWrite, ...laterWrites] = queue.filter((write) => !write.rejectionCode);
  if (!firstWrite) return null;
  if (!MERGED_COLLECTIONS.includes(firstWrite.collection)) return [firstWrite];
  const similarWrites = laterWrites.filter((write) => write.collection === firstWrite.collection);
  return [firstWrite, ...similarWrites.slice(0, maxBatchSize - 1)];
}

/** Sends the queue in order. A transient failure rejects, and leaves the remaining writes queued. */
export async function pushWrites(
  { store }: Replica,
  transport: SyncTransport,
  signal: AbortSignal,
): Promise<void> {
  let maxBatchSize = MAX_BATCH_SIZE;
  while (!signal.aborted) {
    const { queue, clientId, revisions, cursor } = store.getState();
    const batch = selectBatch(queue, maxBatchSize);
    if (!batch) return;
    const { sequence } = batch[0];
    const baseRevision = revisions[getRecordKey(batch[0])] ?? cursor;
    try {
      await transport.sendWrites(batch, { clientId, sequence, baseRevision });
      if (!signal.aborted) store.setState((state) => acknowledgeWrites(state, batch));
    } catch (error) {
      if (signal.aborted || !isRejection(error)) throw error;
      // Smaller batches isolate the refused write from the valid ones.
      if (batch.length > 1) maxBatchSize = Math.ceil(batch.length / 2);
      else store.setState((state) => rejectWrite(state, sequence, error.code));
    }
  }
}
