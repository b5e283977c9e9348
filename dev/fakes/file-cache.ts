import type { FileCacheAdapter } from "@/lib/platform/file-cache";

export function createFakeFileCache(): FileCacheAdapter {
  const names = new Set<string>();
  return {
    listNames: async () => [...names],
    async writeFile(name) {
      names.add(name);
    },
    async getUri(name) {
      if (!names.has(name)) throw new Error(`No cached file has name=${name}`);
      return `file:///downloads/${name}`;
    },
    async removeFile(name) {
      names.delete(name);
    },
  };
}
