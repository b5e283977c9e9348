/** One directory of downloaded files, which persists across launches. */
export interface FileCacheAdapter {
  listNames(): Promise<string[]>;
  /** Writes atomically: `name` never refers to a partial file. */
  writeFile(name: string, data: ArrayBuffer): Promise<void>;
  /** Resolves to a URI that is valid until the app exits. Rejects if the file is absent. */
  getUri(name: string): Promise<string>;
  removeFile(name: string): Promise<void>;
}
