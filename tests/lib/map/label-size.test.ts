import { estimateLabelSize } from "@/lib/map/label-size";

test("a long name gets more lines", () => {
  const twoLines = estimateLabelSize("National Museum of Korea");
  const longName = estimateLabelSize("National Museum of Modern and Contemporary Art, Seoul");

  expect(longName.height).toBeGreaterThan(twoLines.height);
});

test("a long word widens its label instead of breaking", () => {
  expect(estimateLabelSize("Friedensaussichtspunkt").height).toBe(estimateLabelSize("Park").height);
});

test("a name without spaces wraps", () => {
  const { height } = estimateLabelSize("インスパイア・エンターテインメント・リゾート");

  expect(height).toBeGreaterThan(estimateLabelSize("景福宮").height);
});

test("a Japanese name that fits the maximum width takes one line", () => {
  const { height } = estimateLabelSize("国立現代美術館 ソウル");

  expect(height).toBe(estimateLabelSize("景福宮").height);
});
