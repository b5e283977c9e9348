import type { Page } from "@playwright/test";

/** Records the sounds that play to their end. Call it before the page loads. */
export async function observeAudio(page: Page) {
  // A phone holds bundled clips on disk; a fulfilled route keeps them available offline here too.
  await page.route(/\/assets\/.*\.mp3/, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ status: response.status, contentType: "audio/mpeg", body });
  });
  await page.addInitScript(() => {
    globalThis.endedAudioUrls = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener("ended", () => globalThis.endedAudioUrls.push(this.src));
      return play.call(this);
    };
  });
  return { getEndedUrls: (): Promise<string[]> => page.evaluate(() => globalThis.endedAudioUrls) };
}
