import { z } from "zod";
import type { StorageAdapter } from "@/lib/platform/storage";
import { type RecordFormat, readRecord, writeRecord } from "@/lib/storage/records";

/** Increment, and add a migration, when a cached reply loses a field or gains a required one. */
const REPLY_FORMAT_VERSION = 1;

function getReplyFormat<Reply>(name: string): RecordFormat<Reply> {
  const schema = z.custom<Reply>((reply) => typeof reply === "object" && reply !== null);
  return { scope: "cache", name, version: REPLY_FORMAT_VERSION, schema };
}

export function readCachedReply<Reply>(storage: StorageAdapter, name: string): Reply | undefined {
  return readRecord(storage, getReplyFormat<Reply>(name));
}

export function writeCachedReply<Reply>(storage: StorageAdapter, name: string, reply: Reply): void {
  try {
    writeRecord(storage, getReplyFormat<Reply>(name), reply);
  } catch {
    // A full disk must not turn a successful request into an error.
  }
}
