import { pullChanges } from "@/lib/sync/pull";
import { startReplica } from "@/tests/support/replica";

const createChange = (revision, recordId, data = {}, conflictOf = null) => ({
  collection: "trips",
  revision,
  recordId,
  data,
  conflictOf,
});
const getTrips = (replica) => replica.recordStore.getState().trips;

/** Serves `changes` one per page. */
function pullPages(replica, changes, signal = new AbortController().signal) {
  async function fetchChanges(cursor) {
    const [change, nextChange] = changes.filter(({ revision }) => revision > cursor);
    return {
      items: change ? [change] : [],
      cursor: change?.revision ?? cursor,
      hasMore: Boolean(nextChange),
    };
  }
  return pullChanges(replica, { fetchChanges }, signal);
}

test("every page is applied, deletions included", async () => {
  const replica = startReplica();

  await pullPages(replica, [
    createChange(1, "a"),
    createChange(2, "b"),
    createChange(3, "a", null),
  ]);

  expect(getTrips(replica)).toEqual({ b: {} });
});

test("a downloaded change is not queued again", async () => {
  const replica = startReplica();

  await pullPages(replica, [createChange(1, "a")]);

  expect(replica.store.getState()).toMatchObject({ queue: [], cursor: 1 });
});

test("an unsent edit is not overwritten, and the cursor waits for it", async () => {
  const replica = startReplica({ records: { trips: { a: { title: "Local" } } } });

  await pullPages(replica, [createChange(5, "a", { title: "Remote" }), createChange(6, "b")]);

  expect(getTrips(replica)).toEqual({ a: { title: "Local" }, b: {} });
  expect(replica.store.getState().cursor).toBe(4);
});

test("a record that fails its schema stays out of the store", async () => {
  const replica = startReplica();

  await pullPages(replica, [createChange(1, "a", "a later format"), createChange(2, "b")]);

  expect(getTrips(replica)).toEqual({ b: {} });
});

test("a conflict copy is reported", async () => {
  const replica = startReplica();

  await pullPages(replica, [createChange(1, "a"), createChange(2, "copy", {}, "a")]);

  expect(replica.store.getState().conflictKeys).toEqual(["trips/copy"]);
});

test("records that a quarantined store has lost are downloaded again", async () => {
  const replica = startReplica();
  await pullPages(replica, [createChange(1, "a")]);
  const restartedReplica = startReplica({ ...replica.createSnapshot(), records: {} });

  await pullPages(restartedReplica, [createChange(1, "a")]);

  expect(getTrips(restartedReplica)).toEqual({ a: {} });
});

test("a reply that arrives after an abort is discarded", async () => {
  const replica = startReplica();
  const controller = new AbortController();

  const pull = pullPages(replica, [createChange(1, "a")], controller.signal);
  controller.abort();
  await pull;

  expect(getTrips(replica)).toEqual({});
});
