import fc from "fast-check";
import { z } from "zod";
import { createFakeStorage } from "@/dev/fakes/storage";
import { clearScope, readRecord, writeRecord } from "@/lib/storage/records";

const FORMAT = {
  scope: "account",
  name: "notes",
  version: 2,
  schema: z.object({ notes: z.array(z.string()) }),
  migrations: { 1: (data) => ({ notes: [data.note] }) },
};

test("any written record reads back unchanged", () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: "binary" })), (notes) => {
      const storage = createFakeStorage();
      writeRecord(storage, FORMAT, { notes });
      expect(readRecord(storage, FORMAT)).toEqual({ notes });
    }),
    { seed: 1 },
  );
});

test("an earlier version is migrated", () => {
  const storage = createFakeStorage({ "account/notes": '{"version":1,"data":{"note":"a"}}' });

  expect(readRecord(storage, FORMAT)).toEqual({ notes: ["a"] });
});

test.each([
  ["truncated JSON", '{"version":2,"da'],
  ["data that fails the schema", '{"version":2,"data":{"notes":7}}'],
  ["a later version", '{"version":3,"data":{"notes":[]}}'],
])("%s is quarantined and survives the next write", (_name, json) => {
  const storage = createFakeStorage({ "account/notes": json });

  readRecord(storage, FORMAT);
  writeRecord(storage, FORMAT, { notes: [] });

  expect(storage.getItem("account/notes.quarantined.0")).toBe(json);
});

test("a second unreadable record does not replace the first", () => {
  const storage = createFakeStorage({
    "account/notes": "second",
    "account/notes.quarantined.0": "first",
  });

  readRecord(storage, FORMAT);

  expect(storage.getKeys().map(storage.getItem)).toEqual(["first", "second"]);
});

test("clearing the account scope keeps device data", () => {
  const storage = createFakeStorage({
    "account/notes": "a",
    "account/notes.quarantined.0": "b",
    "device/preferences": "c",
  });

  clearScope(storage, "account");

  expect(storage.getKeys()).toEqual(["device/preferences"]);
});
