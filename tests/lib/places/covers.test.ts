import fc from "fast-check";
import { getPlaceCover } from "@/lib/covers/cover-art";
import { PALETTE_HUES } from "@/lib/covers/palettes";
import { CATEGORIES } from "@/lib/places/categories";
import { attachPlaceCovers } from "@/lib/places/covers";

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const singleCategoryListArbitrary = fc
  .tuple(fc.constantFrom(...CATEGORIES), fc.array(fc.string(), { minLength: 3 }))
  .map(([category, ids]) => ids.map((id) => ({ id, category })));

function listCovers(places) {
  return attachPlaceCovers(places).map(({ art }) => art);
}

function findAdjacentDuplicates(values) {
  return values.filter((value, index) => value === values[index - 1]);
}

test("adjacent places of one category have different motifs", () => {
  fc.assert(
    fc.property(singleCategoryListArbitrary, (places) => {
      expect(findAdjacentDuplicates(listCovers(places).map(({ motif }) => motif))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("adjacent places of one category have different hues", () => {
  fc.assert(
    fc.property(singleCategoryListArbitrary, (places) => {
      const hues = listCovers(places).map(({ palette }) => PALETTE_HUES[palette]);
      expect(findAdjacentDuplicates(hues)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("appending places keeps the earlier covers", () => {
  fc.assert(
    fc.property(singleCategoryListArbitrary, (places) => {
      expect(listCovers([...places, ...places]).slice(0, places.length)).toEqual(
        listCovers(places),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("covers that already differ are kept", () => {
  const places = [
    { id: "gyeongbokgung", category: "palace" },
    { id: "n-seoul-tower", category: "viewpoint" },
  ];

  expect(listCovers(places)).toEqual(places.map(getPlaceCover));
});

test("a landmark keeps its motif beside the same motif", () => {
  const places = ["sungnyemun", "heunginjimun"].map((id) => ({ id, category: "heritage" }));

  expect(listCovers(places).map(({ motif }) => motif)).toEqual(["fortress", "fortress"]);
});
