import { queryOptions } from "@tanstack/react-query";
import type { Language } from "@/lib/i18n/languages";
import type { StorageAdapter } from "@/lib/platform/storage";
import { readCachedReply, writeCachedReply } from "./reply-cache";

interface CachedQuery<Reply> {
  storage: StorageAdapter;
  /** Identifies the reply in every language, for example `["places", placeId]`. */
  resourceKey: string[];
  language: Language;
  fetchReply: () => Promise<Reply>;
}

/** Builds a query that starts from the reply last stored on the device, in any language, and refreshes it. */
export function getCachedQueryOptions<Reply>({
  storage,
  resourceKey,
  language,
  fetchReply,
}: CachedQuery<Reply>) {
  const name = resourceKey.join("/");
  return queryOptions({
    queryKey: [...resourceKey, language],
    queryFn: async () => {
      const reply = await fetchReply();
      writeCachedReply(storage, name, reply);
      return reply;
    },
    initialData: () => readCachedReply<Reply>(storage, name),
    initialDataUpdatedAt: 0,
  });
}
