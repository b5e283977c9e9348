import { buildRecording } from "@/dev/api/fixtures/learning";
import { decodePeaks, getBundledClips, listItemClips } from "@/lib/audio/clips";
import { rankVoices } from "@/lib/audio/voices";
import { getBundledContent } from "@/lib/learning/content-bundle";

const [PHRASE] = getBundledContent().phrases;

test("every bundled phrase has a clip", () => {
  const { phrases } = getBundledContent();

  expect(phrases.filter((phrase) => listItemClips(phrase).length === 0)).toEqual([]);
});

test("a downloaded clip precedes the bundled one", () => {
  const recording = buildRecording(PHRASE);

  expect(listItemClips(PHRASE, [recording])).toEqual([recording, getBundledClips().get(PHRASE.id)]);
});

test("a clip of text that has since been corrected is never listed", () => {
  expect(listItemClips({ ...PHRASE, pronounced: "다른 말" })).toEqual([]);
});

test.each([
  [["human", "synthetic"], "voice", ["human", "device", "synthetic"]],
  [["synthetic"], "voice", ["device", "synthetic"]],
  [["synthetic"], null, ["synthetic"]],
])("clips %j and device voice %s rank as %j", (origins, voiceId, expectedKinds) => {
  const clips = origins.map((origin) => buildRecording(PHRASE, { origin }));

  expect(rankVoices(clips, voiceId).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test("peaks decode to amplitudes from 0 to 1", () => {
  expect(decodePeaks("03f")).toEqual([0, 0.2, 1]);
});
