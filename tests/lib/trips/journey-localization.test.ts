import { SUBWAY_RIDE, WALK } from "@/dev/api/fixtures/plans";
import { localizeJourney } from "@/lib/trips/journey-localization";

const [RIDE_LEG] = SUBWAY_RIDE.legs;

test.each([
  ["fr", "Ligne Exemple"],
  ["ko", "예시선"],
  ["th", "Sample Line"],
])("the line name in %s is %s", (language, expectedName) => {
  const journey = { ...SUBWAY_RIDE, legs: [{ ...RIDE_LEG, routeName: "サンプル線" }] };

  expect(localizeJourney(journey, language).legs[0].routeName).toBe(expectedName);
});

test("a walk to a station takes the station's name from the ride", () => {
  const walkLeg = { ...WALK.legs[0], toName: "Palace Gate", toNameKo: "궁문" };

  const { legs } = localizeJourney({ ...SUBWAY_RIDE, legs: [walkLeg, RIDE_LEG] }, "ja");

  expect(legs[0].toName).toBe("宮門");
});

test("a ride stored without translations keeps its names", () => {
  const journey = { ...SUBWAY_RIDE, legs: [{ ...RIDE_LEG, translations: undefined }] };

  expect(localizeJourney(journey, "ja")).toEqual(journey);
});
