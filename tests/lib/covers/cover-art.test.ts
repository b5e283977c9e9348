import { getCollectionCover, getPlaceCover, getRegionCover } from "@/lib/covers/cover-art";
import { REGION_MOTIFS } from "@/lib/covers/landmark-motifs";
import { MOTIF_PALETTES } from "@/lib/covers/motifs";

const PLACE_IDS = Array.from({ length: 60 }, (_, index) => `place-${index}`);

describe("getPlaceCover", () => {
  test("selects a landmark motif by place id", () => {
    expect(getPlaceCover({ id: "gyeongbokgung", category: "palace" }).motif).toBe("gwanghwamun");
  });

  test.each([
    ["incheon-airport-terminal-1", "transport", "airport"],
    ["sokcho-express-bus-terminal", "transport", "coach"],
    ["busan-station", "transport", "train"],
    ["myeongdong-cathedral", "heritage", "church"],
    ["old-lighthouse", "heritage", "lighthouse"],
  ])("maps %s in category %s to motif %s", (id, category, expected) => {
    expect(getPlaceCover({ id, category }).motif).toBe(expected);
  });

  test("distributes places over all variants of a category", () => {
    const motifs = PLACE_IDS.map((id) => getPlaceCover({ id, category: "park" }).motif);

    expect(new Set(motifs)).toEqual(new Set(["park", "picnic", "forest"]));
  });

  test("distributes places over exactly the palettes of their motif", () => {
    const palettes = PLACE_IDS.map((id) => getPlaceCover({ id, category: "palace" }).palette);

    expect(new Set(palettes)).toEqual(new Set(MOTIF_PALETTES.palace));
  });

  test("never mirrors a motif that contains lettering", () => {
    const covers = PLACE_IDS.map((id) => getPlaceCover({ id, category: "market" }));
    const mirroredMotifs = covers.filter((cover) => cover.isMirrored).map((cover) => cover.motif);

    expect(new Set(mirroredMotifs)).toEqual(new Set(["market"]));
  });

  test.each(["", "volcano", "constructor"])(
    "falls back to a landscape for category %j",
    (category) => {
      expect(["park", "lake", "mountain"]).toContain(
        getPlaceCover({ id: category, category }).motif,
      );
    },
  );
});

describe("getRegionCover", () => {
  test("gives each region a distinct motif", () => {
    const motifs = [...REGION_MOTIFS.keys()].map((region) => getRegionCover(region).motif);

    expect(new Set(motifs).size).toBe(REGION_MOTIFS.size);
  });

  test("falls back to the mountain motif for an unknown region", () => {
    expect(getRegionCover("jeju").motif).toBe("mountain");
  });
});

describe("getCollectionCover", () => {
  test("uses the palette of the season", () => {
    expect(getCollectionCover({ id: "coast", season: "winter", motif: "beach" }).palette).toBe(
      "winter",
    );
  });

  test("uses a palette of the motif when season is null", () => {
    const { palette } = getCollectionCover({ id: "coast", season: null, motif: "beach" });

    expect(MOTIF_PALETTES.beach).toContain(palette);
  });

  test("accepts a motif name", () => {
    expect(getCollectionCover({ id: "waves", season: null, motif: "surf" }).motif).toBe("surf");
  });

  test("accepts a category name", () => {
    expect(getCollectionCover({ id: "rail", season: null, motif: "transport" }).motif).toBe(
      "train",
    );
  });
});
