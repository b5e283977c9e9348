import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import letters from "../content/lessons/letters.json";
import { observeAudio } from "./support/audio";
import { test } from "./support/edited-server";
import { expect } from "./support/fixtures";

const [LETTER] = letters;
const [WORD, UNRECORDED_WORD] = LETTER.vocabulary;
const CORRECTED_TRANSLATION = "A corrected meaning";

function correctTranslation(contentDirectory: string) {
  const textPath = path.join(contentDirectory, "text/en/lessons.json");
  const texts = JSON.parse(readFileSync(textPath, "utf8"));
  texts[WORD.id].translation = CORRECTED_TRANSLATION;
  writeFileSync(textPath, JSON.stringify(texts));
}

/** Returns a directory of recordings, which are copies of the current clips. */
function createTakes(contentDirectory: string) {
  const takeDirectory = test.info().outputPath("takes");
  for (const { id } of [LETTER.sample, WORD]) {
    cpSync(path.join(contentDirectory, `audio/clips/${id}.mp3`), `${takeDirectory}/${id}.mp3`);
  }
  return takeDirectory;
}

test("an editor's recording and correction reach an installed app and stay without the server", async ({
  app,
  page,
  editedServer,
}) => {
  test.slow();
  correctTranslation(editedServer.contentDirectory);
  const takeDirectory = createTakes(editedServer.contentDirectory);
  editedServer.runCommand("audio", "import", takeDirectory, "--speaker=Kim Minji", "--license=CC0");
  await editedServer.start();
  const audio = await observeAudio(page);

  await app.open(`/hangul/letters/${LETTER.id}`);
  await expect(page.getByText(CORRECTED_TRANSLATION)).toBeVisible();
  await page.route(`${await page.evaluate(() => globalThis.nadeuriApiUrl)}/**`, (route) =>
    route.abort(),
  );
  await page.reload();

  await expect(page.getByText(CORRECTED_TRANSLATION)).toBeVisible();
  await expect(app.getText("Voice: Kim Minji (CC0)")).toBeVisible();
  await app.tap(`Play ${WORD.ko}`);
  await expect.poll(audio.getEndedUrls).toEqual([expect.stringMatching(/^blob:/)]);
  await app.tap(`Play ${UNRECORDED_WORD.ko}`);
  await expect.poll(audio.getEndedUrls).toContainEqual(expect.stringContaining(UNRECORDED_WORD.id));
});
