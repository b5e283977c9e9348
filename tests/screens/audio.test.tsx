import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { buildContentPack, buildRecording, createPackRoutes } from "@/dev/api/fixtures/learning";
import { UPDATE_DELAY_MS } from "@/hooks/useContentUpdates";
import { getCacheFileName } from "@/lib/audio/clips";
import { getBundledContent } from "@/lib/learning/content-bundle";
import { advanceTime, pressControl, renderApp, restartApp } from "@/tests/support/render-app";

const [LETTER] = getBundledContent().letters;
const [WORD, SECOND_WORD] = LETTER.vocabulary;
const LESSON_URL = `/hangul/letters/${LETTER.id}`;
const RECORDING = buildRecording(WORD);

function openLesson(options = {}) {
  return renderApp({ url: LESSON_URL, ...options });
}

function installKoreanVoice({ speech }) {
  speech.installKoreanVoice();
}

async function playWord(word = WORD) {
  await pressControl(`Play ${word.ko}`);
  await advanceTime(0);
}

/** Downloads a recording and a corrected translation, then restarts offline. */
async function openUpdatedLesson() {
  const texts = { lessons: { [WORD.id]: { translation: "Corrected meaning" } } };
  const routes = createPackRoutes(buildContentPack({ clips: [RECORDING], texts }));
  const { adapters } = await openLesson({ routes, arrange: installKoreanVoice });
  await advanceTime(UPDATE_DELAY_MS);
  await screen.findByText(/Corrected meaning/);
  return restartApp(adapters, { url: LESSON_URL, isOnline: false });
}

test("without a Korean voice the bundled clip plays, labelled as synthetic", async () => {
  const { adapters } = await openLesson({ isOnline: false });

  await playWord();

  expect(adapters.audioPlayer.getPlays()).toEqual([
    { source: { id: WORD.id, assetId: expect.anything() }, rate: 1 },
  ]);
  expect(screen.getByText("Synthetic voice")).toBeOnTheScreen();
});

test("the device's Korean voice precedes the synthesized clip", async () => {
  const { adapters } = await openLesson({ arrange: installKoreanVoice });

  await playWord();

  expect(adapters.speech.getPlays()).toMatchObject([{ source: { text: WORD.ko } }]);
  expect(adapters.audioPlayer.getPlays()).toEqual([]);
});

test("a failing device voice falls back to the clip", async () => {
  const { adapters } = await openLesson({ arrange: installKoreanVoice });
  adapters.speech.setFailing(true);

  await playWord();

  expect(adapters.audioPlayer.isPlaying()).toBe(true);
});

test("a sound that no voice can play is reported", async () => {
  const { adapters } = await openLesson();
  adapters.audioPlayer.setFailing(true);

  await playWord();

  expect(screen.getByText("The sound couldn’t be played. Try again.")).toBeOnTheScreen();
});

test("a second sound replaces the first", async () => {
  const { adapters } = await openLesson();
  await playWord();
  await playWord(SECOND_WORD);

  await pressControl("Stop");

  expect(adapters.audioPlayer.getPlays()).toHaveLength(2);
  expect(adapters.audioPlayer.isPlaying()).toBe(false);
});

test("leaving the screen stops the sound", async () => {
  const { adapters } = await openLesson();
  await playWord();

  await act(async () => router.push("/hangul"));

  expect(adapters.audioPlayer.isPlaying()).toBe(false);
});

test("a downloaded recording precedes the device's voice, offline too", async () => {
  const { adapters } = await openUpdatedLesson();

  await playWord();

  expect(adapters.audioPlayer.getPlays()[0].source.uri).toContain(RECORDING.checksum);
});

test("a lost download falls back to the next voice", async () => {
  const { adapters } = await openUpdatedLesson();
  await adapters.fileCache.removeFile(getCacheFileName(RECORDING));

  await playWord();

  expect(adapters.speech.isPlaying()).toBe(true);
});
