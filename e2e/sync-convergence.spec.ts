// Runs the app's sync layer against the real server, without a browser.
import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import fc from "fast-check";
import { callApi, createSession } from "./support/account";
import { createSyncDevice, FAULTS } from "./support/sync-device";

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
const TIMESTAMP = "2027-03-01T09:30:00.000Z";
const PLACE_IDS = ["gyeongbokgung", "changdeokgung"];
const NEW_DOCUMENTS = {
  trips: {
    title: "Trip",
    region: "seoul",
    startDate: "2027-03-10",
    endDate: "2027-03-10",
    budget: "mid",
    pace: "normal",
    source: "manual",
    days: [],
    updatedAt: TIMESTAMP,
  },
  taxiCards: { nameKo: "경복궁", dropOff: "정문", addressKo: "사직로 161", createdAt: TIMESTAMP },
};

/** What must be on both devices in the end. */
function createExpectations() {
  return { editIds: new Set(), deletedIds: new Set(), bestScores: {}, practiceDates: new Set() };
}

function selectDocument(device, { collection, value }) {
  const documents = Object.values(device.getRecords()[collection]);
  return documents[value % documents.length];
}

/** Each edit appends its id to the document, so a version contains every edit that it builds on. */
function saveEdit(device, collection, document, expected) {
  const editId = randomUUID();
  expected.editIds.add(editId);
  device.writeRecord(collection, document.id, {
    ...document,
    editIds: [...document.editIds, editId],
  });
}

const USER_ACTIONS = {
  createDocument(device, { collection }, expected) {
    saveEdit(
      device,
      collection,
      { ...NEW_DOCUMENTS[collection], id: randomUUID(), editIds: [] },
      expected,
    );
  },
  editDocument(device, step, expected) {
    const document = selectDocument(device, step);
    if (document) saveEdit(device, step.collection, document, expected);
  },
  deleteDocument(device, step, expected) {
    const document = selectDocument(device, step);
    if (!document) return;
    // A user gives up only the edits that the deleted version shows.
    for (const editId of document.editIds) expected.editIds.delete(editId);
    expected.deletedIds.add(document.id);
    device.writeRecord(step.collection, document.id, null);
  },
  toggleMember(device, { value }) {
    const collection = value % 2 ? "bookmarks" : "favoritePhrases";
    const isMember = "member" in device.getRecords()[collection];
    device.writeRecord(collection, "member", isMember ? null : { createdAt: TIMESTAMP });
  },
  recordScore(device, { value }, expected) {
    const itemId = `letter-${value % 2}`;
    const date = `2027-03-0${1 + (value % 3)}`;
    const bestScore = Math.max(value, device.getRecords().progress[itemId]?.bestScore ?? 0);
    const review = { level: value % 8, dueDate: date };
    device.writeRecord("progress", itemId, {
      kind: "lesson",
      completed: true,
      bestScore,
      updatedAt: TIMESTAMP,
      review,
    });
    device.writeRecord("practiceDates", date, { resultCount: 1 + value, utcOffsetMinutes: 540 });
    expected.bestScores[itemId] = Math.max(value, expected.bestScores[itemId] ?? 0);
    expected.practiceDates.add(date);
  },
  ratePlace(device, { value }) {
    const targetId = PLACE_IDS[value % 2];
    device.writeRecord("ratings", `place:${targetId}`, {
      targetType: "place",
      targetId,
      stars: 1 + (value % 5),
    });
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.oneof(fc.constant("editDocument"), fc.constantFrom(...Object.keys(USER_ACTIONS))),
  collection: fc.constantFrom("trips", "trips", "taxiCards"),
  value: fc.nat(100),
  syncTiming: fc.constantFrom("none", "after", "during"),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }),
  shouldRestart: fc.boolean(),
});

async function runStep(devices, step, expected) {
  const device = devices[step.deviceIndex];
  const concurrentSync = step.syncTiming === "during" && device.attemptSync(step.faults);
  USER_ACTIONS[step.action](device, step, expected);
  await concurrentSync;
  if (step.syncTiming === "after") await device.attemptSync(step.faults);
  if (step.shouldRestart) device.restartApp();
}

function expectConvergence([first, second], expected) {
  const { trips, taxiCards, progress, practiceDates } = first.getRecords();
  const documents = Object.values({ ...trips, ...taxiCards });
  const bestScores = Object.entries(progress).map(([itemId, item]) => [itemId, item.bestScore]);

  expect([...first.getQueue(), ...second.getQueue()]).toEqual([]);
  expect(second.getRecords()).toEqual(first.getRecords());
  expect(documents.flatMap(({ editIds }) => editIds)).toEqual(
    expect.arrayContaining([...expected.editIds]),
  );
  expect(documents.filter(({ id }) => expected.deletedIds.has(id))).toEqual([]);
  expect(Object.fromEntries(bestScores)).toEqual(expected.bestScores);
  expect(new Set(Object.keys(practiceDates))).toEqual(expected.practiceDates);
}

async function runScenario(steps) {
  const { token } = await createSession();
  const devices = [createSyncDevice(token), createSyncDevice(token)];
  const expected = createExpectations();
  USER_ACTIONS.createDocument(devices[0], { collection: "trips" }, expected);
  for (const device of devices) await device.completeSync();

  for (const step of steps) await runStep(devices, step, expected);
  for (const device of [...devices, ...devices]) await device.completeSync();

  // Deleting the account withdraws its ratings, which other flows would otherwise see.
  await callApi({ token }, "DELETE", "/account");
  return { devices, expected };
}

test.slow();

test("two devices converge and lose no saved edit, despite faults and restarts", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: "max" }),
    async (steps) => {
      const { devices, expected } = await runScenario(steps);

      expectConvergence(devices, expected);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: RUN_COUNT });
});

test("faults alone never create a conflict copy", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
    const { devices } = await runScenario(steps.map((step) => ({ ...step, deviceIndex: 1 })));

    expect(devices[0].getConflictKeys()).toEqual([]);
  });
  await fc.assert(property, { seed: 2027, numRuns: RUN_COUNT / 2 });
});
