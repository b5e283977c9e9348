import { createFakeStorage } from "@/dev/fakes/storage";
import { readCachedReply } from "@/lib/api/reply-cache";
import { readRecord } from "@/lib/storage/records";
import { hydrateStores } from "@/stores/persistence";
import RELEASED_RECORDS from "./stored-formats.json";

jest.mock("@/lib/storage/records", () => {
  const records = jest.requireActual("@/lib/storage/records");
  return { ...records, readRecord: jest.fn(records.readRecord) };
});

const RELEASED_KEYS = Object.keys(RELEASED_RECORDS);
const STORE_KEYS = RELEASED_KEYS.filter((key) => !key.startsWith("cache/"));

const storeModules = require.context("../../stores", false, /\.ts$/);
for (const path of storeModules.keys()) storeModules(path);

/** Hydrates every store from RELEASED_RECORDS, and returns the data that each one read. */
function openReleasedRecords() {
  const storage = createFakeStorage();
  for (const key of RELEASED_KEYS) storage.setItem(key, JSON.stringify(RELEASED_RECORDS[key]));
  readRecord.mockClear();
  hydrateStores(storage);
  const { calls, results } = readRecord.mock;
  const dataByKey = new Map(
    calls.map(([, { scope, name }], index) => [`${scope}/${name}`, results[index].value]),
  );
  return { storage, dataByKey };
}

test("every persisted store has a released record", () => {
  const { dataByKey } = openReleasedRecords();

  expect(new Set(dataByKey.keys())).toEqual(new Set(STORE_KEYS));
});

test.each(STORE_KEYS)("the released record %s opens with all of its data", (key) => {
  const { dataByKey } = openReleasedRecords();

  expect(dataByKey.get(key)).toEqual(RELEASED_RECORDS[key].data);
});

test("a released cached place opens with all of its data", () => {
  const { storage } = openReleasedRecords();

  const place = readCachedReply(storage, "places/gyeongbokgung");

  expect(place).toEqual(RELEASED_RECORDS["cache/places/gyeongbokgung"].data);
});

test("no released record is quarantined", () => {
  const { storage } = openReleasedRecords();

  expect(storage.getKeys()).toEqual(RELEASED_KEYS);
});
