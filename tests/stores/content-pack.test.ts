import { defineRoute } from "@/dev/api/define-route";
import { buildContentPack, buildRecording, createPackRoutes } from "@/dev/api/fixtures/learning";
import { createInMemoryApi } from "@/dev/api/in-memory-api";
import { createFakeConnectivity } from "@/dev/fakes/connectivity";
import { createFakeFileCache } from "@/dev/fakes/file-cache";
import { createFakeStorage } from "@/dev/fakes/storage";
import { createApiClient } from "@/lib/api/client";
import { getBundledClips, getCacheFileName } from "@/lib/audio/clips";
import { getBundledContent } from "@/lib/learning/content-bundle";
import { BUNDLED_MANIFEST } from "@/lib/learning/content-release";
import { selectActivePack, updateContentPack, useContentPackStore } from "@/stores/content-pack";
import { hydrateStores } from "@/stores/persistence";

const CLIP_PATH = "/audio/{checksum}.mp3";
const RECORDINGS = getBundledContent()
  .phrases.slice(0, 2)
  .map((phrase) => buildRecording(phrase));
const PACK = buildContentPack({ clips: RECORDINGS });
const TRUNCATED_PACK = { ...PACK, clips: [RECORDINGS[0], { ...RECORDINGS[1], byteCount: 9_000 }] };

let storage: ReturnType<typeof createFakeStorage>;
let fileCache: ReturnType<typeof createFakeFileCache>;

beforeEach(() => {
  storage = createFakeStorage();
  fileCache = createFakeFileCache();
  hydrateStores(storage);
});

async function runUpdate(pack, { routes = [], signal = new AbortController().signal } = {}) {
  const http = createInMemoryApi(createFakeConnectivity());
  for (const route of [...createPackRoutes(pack), ...routes]) http.overrideRoute(route);
  await updateContentPack({
    api: createApiClient(http),
    fileCache,
    language: pack.language,
    signal,
  });
  return http;
}

function getActivePack() {
  return selectActivePack(useContentPackStore.getState());
}

test("a downloaded pack survives a restart", async () => {
  await runUpdate(PACK);

  hydrateStores(storage);

  expect(getActivePack()?.clips).toEqual(RECORDINGS);
});

test("only clips that differ from the bundle are downloaded", async () => {
  await runUpdate({ ...PACK, clips: [...getBundledClips().values(), ...RECORDINGS] });

  expect(await fileCache.listNames()).toEqual(RECORDINGS.map(getCacheFileName));
});

test.each([
  ["the bundled", BUNDLED_MANIFEST],
  ["older", { version: BUNDLED_MANIFEST.version - 1 }],
])("a server with %s content is not asked for its pack", async (_name, manifest) => {
  const http = await runUpdate({ ...PACK, ...manifest });

  expect(http.getRequests("get", "/content/pack")).toHaveLength(0);
});

test("an installed pack is not downloaded again", async () => {
  await runUpdate(PACK);

  const http = await runUpdate(PACK);

  expect(http.getRequests("get", "/content/pack")).toHaveLength(0);
});

test("a change of language downloads the pack in that language", async () => {
  await runUpdate(PACK);

  await runUpdate({ ...PACK, language: "fr" });

  expect(getActivePack()?.language).toBe("fr");
});

test("an older download never overrides a newer bundle", () => {
  useContentPackStore.setState({ pack: { ...PACK, version: BUNDLED_MANIFEST.version - 1 } });

  expect(getActivePack()).toBeNull();
});

test("an outdated server does not replace a newer download", async () => {
  await runUpdate({ ...PACK, version: PACK.version + 1, digest: "newer" });

  await runUpdate(PACK);

  expect(getActivePack()?.digest).toBe("newer");
});

test("a truncated clip leaves the content unchanged", async () => {
  await expect(runUpdate(TRUNCATED_PACK)).rejects.toThrow("expected 9000");

  expect(getActivePack()).toBeNull();
});

test("an interrupted update resumes at the missing clip", async () => {
  await expect(runUpdate(TRUNCATED_PACK)).rejects.toThrow();

  const http = await runUpdate(PACK);

  expect(http.getRequests("get", CLIP_PATH)).toHaveLength(1);
});

test("an aborted update is not installed", async () => {
  const controller = new AbortController();
  controller.abort();

  await runUpdate(PACK, { signal: controller.signal });

  expect(getActivePack()).toBeNull();
});

test.each(["<html>Wi-Fi login</html>", "{}"])("the reply %s keeps the download", async (body) => {
  await runUpdate(PACK);
  const routes = [defineRoute("get", "/content/manifest", () => new Response(body))];

  await Promise.allSettled([runUpdate(PACK, { routes })]);

  expect(getActivePack()?.digest).toBe(PACK.digest);
});

test("a server that reverts to the bundled content frees the downloaded clips", async () => {
  await runUpdate(PACK);

  await runUpdate({ ...PACK, ...BUNDLED_MANIFEST });

  expect(getActivePack()).toBeNull();
  expect(await fileCache.listNames()).toEqual([]);
});
