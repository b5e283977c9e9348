import { z } from "zod";
import type { StorageAdapter } from "@/lib/platform/storage";

/**
 * - `device`: belongs to this phone and survives sign-out.
 * - `account`: belongs to the guest or the signed-in user, and is cleared at sign-out.
 * - `cache`: a copy of public server data.
 */
export type StorageScope = "device" | "account" | "cache";

export interface RecordFormat<Data> {
  scope: StorageScope;
  name: string;
  version: number;
  schema: z.ZodType<Data>;
  /** `migrations[n]` converts data of version n to version n + 1. */
  migrations?: Record<number, (data: unknown) => unknown>;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

function getRecordKey({ scope, name }: Pick<RecordFormat<unknown>, "scope" | "name">): string {
  return `${scope}/${name}`;
}

function parseRecord<Data>(json: string, format: RecordFormat<Data>): Data {
  let { version, data } = envelopeSchema.parse(JSON.parse(json));
  while (version !== format.version) {
    const migrate = format.migrations?.[version];
    if (!migrate) {
      throw new Error(`No migration from version=${version} for record name=${format.name}`);
    }
    data = migrate(data);
    version += 1;
  }
  return format.schema.parse(data);
}

function quarantineRecord(storage: StorageAdapter, key: string, json: string): void {
  const prefix = `${key}.quarantined.`;
  const index = storage.getKeys().filter((storedKey) => storedKey.startsWith(prefix)).length;
  storage.setItem(`${prefix}${index}`, json);
  storage.removeItem(key);
}

/** Returns undefined for an absent record, and for an unreadable one after quarantining it. */
export function readRecord<Data>(
  storage: StorageAdapter,
  format: RecordFormat<Data>,
): Data | undefined {
  const key = getRecordKey(format);
  const json = storage.getItem(key);
  if (json === undefined) return undefined;
  try {
    return parseRecord(json, format);
  } catch {
    quarantineRecord(storage, key, json);
    return undefined;
  }
}

export function writeRecord<Data>(
  storage: StorageAdapter,
  format: RecordFormat<Data>,
  data: Data,
): void {
  storage.setItem(getRecordKey(format), JSON.stringify({ version: format.version, data }));
}

export function removeRecord<Data>(storage: StorageAdapter, format: RecordFormat<Data>): void {
  storage.removeItem(getRecordKey(format));
}

/** Removes every record of `scope`, quarantined ones included. */
export function clearScope(storage: StorageAdapter, scope: StorageScope): void {
  for (const key of storage.getKeys()) {
    if (key.startsWith(`${scope}/`)) storage.removeItem(key);
  }
}
