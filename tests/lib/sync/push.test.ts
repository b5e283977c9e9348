import { ApiError } from "@/lib/api/errors";
import { pushWrites } from "@/lib/sync/push";
import { startReplica } from "@/tests/support/replica";

const createApiError = (status, code = "error") => new ApiError({ status, code, message: code });
const listQueuedIds = ({ store }) => store.getState().queue.map((write) => write.recordId);

async function pushQueue(replica, handleBatch = () => {}, signal = new AbortController().signal) {
  const requests = [];
  async function sendWrites(writes, origin) {
    requests.push({ ids: writes.map((write) => write.recordId), data: writes[0].data, ...origin });
    handleBatch(writes);
  }
  await pushWrites(replica, { sendWrites }, signal);
  return requests;
}

const refuseRecord = (recordId, error) => (writes) => {
  if (writes.some((write) => write.recordId === recordId)) throw error;
};

test("a guest's records are queued at the first sign-in", () => {
  const replica = startReplica({
    records: { bookmarks: { palace: {} }, progress: { letter: {} } },
  });

  expect(listQueuedIds(replica)).toEqual(["palace", "letter"]);
});

test("repeated edits of a record are sent as its latest version", async () => {
  const replica = startReplica();
  replica.writeRecord("trips", "a", { title: "First" });
  replica.writeRecord("trips", "a", { title: "Second" });

  expect(await pushQueue(replica)).toMatchObject([{ data: { title: "Second" } }]);
});

test("an edit made while its record is being sent is sent afterwards", async () => {
  const replica = startReplica();
  replica.writeRecord("trips", "a", { title: "First" });

  const requests = await pushQueue(replica, () =>
    replica.writeRecord("trips", "a", { title: "Second" }),
  );

  expect(requests.map(({ data }) => data.title)).toEqual(["First", "Second"]);
});

test("a store that is reset to its initial state queues no deletions", async () => {
  const replica = startReplica({ records: { trips: { a: {} } } });
  await pushQueue(replica);

  replica.recordStore.setState(replica.recordStore.getInitialState(), true);

  expect(listQueuedIds(replica)).toEqual([]);
});

test.each([undefined, 401, 429, 500, 503])(
  "status %s leaves the write ready for a retry",
  async (status) => {
    const replica = startReplica({ records: { trips: { a: {} } } });
    await expect(pushQueue(replica, refuseRecord("a", createApiError(status)))).rejects.toThrow();

    expect(await pushQueue(replica)).toMatchObject([{ ids: ["a"] }]);
  },
);

test("a write is repeated after a restart with the same client id and sequence", async () => {
  const replica = startReplica({ records: { trips: { a: {} } } });
  const snapshot = replica.createSnapshot();

  expect(await pushQueue(startReplica(snapshot))).toEqual(await pushQueue(replica));
});

test("a refused write is kept and does not block later ones", async () => {
  const replica = startReplica({ records: { trips: { a: {}, b: {} } } });

  await pushQueue(replica, refuseRecord("a", createApiError(409, "quota_exceeded")));

  expect(replica.store.getState().queue).toMatchObject([
    { recordId: "a", rejectionCode: "quota_exceeded" },
  ]);
});

test("a refused write is retried at the next start, after the last sequence", async () => {
  const replica = startReplica({ records: { trips: { a: {}, b: {} } } });
  const [, acceptedRequest] = await pushQueue(replica, refuseRecord("a", createApiError(409)));

  const [retry] = await pushQueue(startReplica(replica.createSnapshot()));

  expect(retry.sequence).toBeGreaterThan(acceptedRequest.sequence);
});

test("progress records share one request", async () => {
  const replica = startReplica({ records: { progress: { a: {}, b: {}, c: {} } } });

  expect(await pushQueue(replica)).toMatchObject([{ ids: ["a", "b", "c"] }]);
});

test("one invalid progress record does not hold back its batch", async () => {
  const replica = startReplica({ records: { progress: { a: {}, b: {}, c: {} } } });

  await pushQueue(replica, refuseRecord("b", createApiError(422)));

  expect(listQueuedIds(replica)).toEqual(["b"]);
});

test("nothing more is sent after an abort", async () => {
  const replica = startReplica({ records: { trips: { a: {}, b: {} } } });
  const controller = new AbortController();

  const requests = await pushQueue(replica, () => controller.abort(), controller.signal);

  expect(requests).toHaveLength(1);
});
