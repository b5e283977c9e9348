import fc from "fast-check";
import { PALACE_POINT } from "@/dev/api/fixtures/geo";
import { PALACE } from "@/dev/api/fixtures/places";
import { buildPointDestination, buildTaxiCardHref } from "@/lib/directions/destination";
import { buildDirectionsUrl } from "@/lib/directions/map-apps";

const POSITION = { lat: 37.58, lng: 126.98 };

test("the Naver Map link has the coordinates, the encoded Korean name and the caller", () => {
  expect(buildDirectionsUrl("naver", PALACE)).toBe(
    "nmap://route/public?dlat=37.576000&dlng=126.976700&dname=%EA%B2%BD%EB%B3%B5%EA%B6%81&appname=app.nadeuri",
  );
});

test("the KakaoMap link has the coordinates and the encoded Korean name", () => {
  expect(buildDirectionsUrl("kakao", PALACE)).toBe(
    "kakaomap://route?ep=37.576000,126.976700&en=%EA%B2%BD%EB%B3%B5%EA%B6%81&by=publictransit",
  );
});

test("any name stays one parameter of the link", () => {
  const property = fc.property(fc.string({ unit: "grapheme" }), (text) => {
    const nameKo = `${text}&dlat=0#`;

    expect(
      new URL(buildDirectionsUrl("naver", { ...PALACE, nameKo })).searchParams.get("dname"),
    ).toBe(nameKo);
  });
  fc.assert(property, { seed: 7 });
});

test("a point on a place opens that place's taxi card", () => {
  const destination = buildPointDestination(PALACE_POINT, POSITION, "Near the palace");

  expect(buildTaxiCardHref(destination).params).toEqual({ placeId: PALACE.id });
});

test("a point near a place tells the driver so", () => {
  const destination = buildPointDestination(
    { ...PALACE_POINT, isNear: true },
    POSITION,
    "Near the palace",
  );

  expect(buildTaxiCardHref(destination).params).toEqual({
    name: "Near the palace",
    nameKo: "경복궁 근처",
    addressKo: PALACE.addressKo,
  });
});
