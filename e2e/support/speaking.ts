import { readFileSync } from "node:fs";
import path from "node:path";
import type { Page } from "@playwright/test";
import { type AppDriver, expect } from "./fixtures";

const CLIP_DIRECTORY = path.join(__dirname, "../../content/audio/clips");

/** Replaces the microphone with one that is silent until `playIntoMicrophone`. Call it before the page loads. */
export async function installMicrophone(page: Page) {
  await page.context().grantPermissions(["microphone"]);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext({ latencyHint: "playback" });
      globalThis.microphoneInput = context.createMediaStreamDestination();
      // Without a running source the stream has no samples at all, not even silence.
      const silence = new ConstantSourceNode(context, { offset: 0 });
      silence.connect(globalThis.microphoneInput);
      silence.start();
      return globalThis.microphoneInput.stream;
    };
  });
}

/** Resolves when the bundled clip of `phraseId` has ended. */
export async function playIntoMicrophone(page: Page, phraseId: string) {
  const clip = readFileSync(path.join(CLIP_DIRECTORY, `${phraseId}.mp3`));
  await page.evaluate(async (bytes) => {
    const { context } = globalThis.microphoneInput;
    const buffer = await context.decodeAudioData(new Uint8Array(bytes).buffer);
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(globalThis.microphoneInput);
    source.start(context.currentTime + 0.2);
    await new Promise((resolve) => source.addEventListener("ended", resolve));
  }, Array.from(clip));
}

export async function startRecording(app: AppDriver, page: Page) {
  const getButton = (key: string) => page.getByRole("button", { name: app.t(key), exact: true });
  await getButton("phrases.recording.start").or(getButton("learn.result.retry")).click();
  await expect(getButton("phrases.recording.stop")).toBeVisible();
}

export async function recordPhrase(app: AppDriver, page: Page, phraseId: string) {
  await startRecording(app, page);
  await playIntoMicrophone(page, phraseId);
  await app.tap(app.t("phrases.recording.stop"));
}

/** Sets the page's clock so that the recorder measures exactly `durationMs`. */
export async function recordForDuration(app: AppDriver, page: Page, durationMs: number) {
  const startTimeMs = Date.now();
  await page.clock.setFixedTime(startTimeMs);
  await startRecording(app, page);
  await page.clock.setFixedTime(startTimeMs + durationMs);
  await app.tap(app.t("phrases.recording.stop"));
}
