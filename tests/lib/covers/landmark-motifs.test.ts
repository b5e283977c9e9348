import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { LANDMARK_MOTIFS, REGION_MOTIFS } from "@/lib/covers/landmark-motifs";

const PLACES_DIRECTORY = path.join(__dirname, "../../../content/places");
const regionFileNames = readdirSync(PLACES_DIRECTORY).filter((name) => name.endsWith(".json"));

function readPlaces(fileName: string): { id: string }[] {
  return JSON.parse(readFileSync(path.join(PLACES_DIRECTORY, fileName), "utf8"));
}

test("every landmark id exists in the place content", () => {
  const placeIds = new Set(regionFileNames.flatMap(readPlaces).map((place) => place.id));

  expect([...LANDMARK_MOTIFS.keys()].filter((id) => !placeIds.has(id))).toEqual([]);
});

test("every region in the place content has a motif", () => {
  const regions = regionFileNames.map((name) => path.basename(name, ".json"));

  expect(new Set(REGION_MOTIFS.keys())).toEqual(new Set(regions));
});
