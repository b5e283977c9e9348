import { File, Paths } from "expo-file-system";
import { nativeFileCache } from "@/lib/platform/native/file-cache";

const DATA = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

test("a written file is kept in the document directory", async () => {
  await nativeFileCache.writeFile("kept.mp3", DATA.buffer);

  const uri = await nativeFileCache.getUri("kept.mp3");

  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).bytes()).toEqual(DATA);
});

test("an interrupted write does not create the name", async () => {
  jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("No space left on device"));

  await expect(nativeFileCache.writeFile("interrupted.mp3", DATA.buffer)).rejects.toThrow();

  expect(await nativeFileCache.listNames()).not.toContain("interrupted.mp3");
});

test("a removed file has no URI", async () => {
  await nativeFileCache.writeFile("removed.mp3", DATA.buffer);

  await nativeFileCache.removeFile("removed.mp3");

  await expect(nativeFileCache.getUri("removed.mp3")).rejects.toThrow("name=removed.mp3");
});
