import { Directory, File, Paths } from "expo-file-system";
import type { FileCacheAdapter } from "@/lib/platform/file-cache";

function openDirectory(): Directory {
  // The system may purge Paths.cache, which would take recordings away from an offline user.
  const directory = new Directory(Paths.document, "downloads");
  directory.create({ idempotent: true });
  return directory;
}

export const nativeFileCache: FileCacheAdapter = {
  async listNames() {
    return openDirectory()
      .list()
      .map(({ name }) => name);
  },

  async writeFile(name, data) {
    const directory = openDirectory();
    const temporaryFile = new File(directory, `${name}.partial`);
    temporaryFile.write(new Uint8Array(data));
    await temporaryFile.move(new File(directory, name), { overwrite: true });
  },

  async getUri(name) {
    const file = new File(openDirectory(), name);
    if (!file.exists) throw new Error(`No cached file has name=${name}`);
    return file.uri;
  },

  async removeFile(name) {
    new File(openDirectory(), name).delete();
  },
};
