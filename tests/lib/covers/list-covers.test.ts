import { getRegionCover } from "@/lib/covers/cover-art";
import { separateHues } from "@/lib/covers/list-covers";

test("separateHues recolors a cover that repeats the previous hue", () => {
  const items = ["seoul", "gangneung"].map((region) => ({ art: getRegionCover(region) }));

  expect(separateHues(items).map(({ art }) => art.palette)).toEqual(["sunset", "dawn"]);
});
