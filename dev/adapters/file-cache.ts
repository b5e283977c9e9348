import { IS_BROWSER } from "@/dev/environment";
import type { FileCacheAdapter } from "@/lib/platform/file-cache";
import { nativeFileCache } from "@/lib/platform/native/file-cache";

function openCache(): Promise<Cache> {
  return caches.open("downloads");
}

const browserFileCache: FileCacheAdapter = {
  async listNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async writeFile(name, data) {
    await (await openCache()).put(`/${name}`, new Response(data));
  },

  async getUri(name) {
    const response = await (await openCache()).match(`/${name}`);
    if (!response) throw new Error(`No cached file has name=${name}`);
    return URL.createObjectURL(await response.blob());
  },

  async removeFile(name) {
    await (await openCache()).delete(`/${name}`);
  },
};

export const devFileCache = IS_BROWSER ? browserFileCache : nativeFileCache;
