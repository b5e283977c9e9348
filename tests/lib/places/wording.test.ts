import { FIXTURE_TIME, PALACE } from "@/dev/api/fixtures/places";
import { i18n, initializeI18n } from "@/lib/i18n";
import { createFormatters } from "@/lib/i18n/formatters";
import { describeClosedDays } from "@/lib/places/closures";
import { describeOpenState } from "@/lib/places/open-state";

initializeI18n("en");
const wording = { t: i18n.t, formatDate: createFormatters("en", i18n.t).formatDate };

describe("open state", () => {
  const closedState = { status: "closed", nextOpensAt: "17:00" };

  test.each([
    [{}, "Open until 18:00"],
    [{ isPastLastEntry: true }, "Last entry has passed"],
    [{ status: "always", closesAt: null }, "Open 24 hours"],
    [{ status: "always", closesAt: null, certainty: "typical" }, "Usually open now"],
    [{ status: "unknown", certainty: "unknown" }, "Hours: check ahead"],
    [{ ...closedState, nextOpenDate: "2027-03-10" }, "Opens 17:00"],
    [{ ...closedState, nextOpenDate: "2027-03-11" }, "Opens tomorrow 17:00"],
    [{ ...closedState, nextOpenDate: "2027-03-13" }, "Opens Sat 17:00"],
    [{ ...closedState, nextOpenDate: "2027-05-16" }, "Closed · reopens May 16"],
  ])("%j reads as %s", (overrides, expected) => {
    const description = describeOpenState(
      { ...PALACE.openState, ...overrides },
      FIXTURE_TIME.getTime(),
      wording,
    );

    expect(description.text).toBe(expected);
  });

  test("an expired state is not shown", () => {
    expect(
      describeOpenState(PALACE.openState, Date.parse(PALACE.openState.validUntil), wording),
    ).toBeNull();
  });
});

describe("closed days", () => {
  const alwaysOpenPlace = {
    ...PALACE,
    closures: [],
    closedDays: [],
    week: PALACE.week.slice(0, 6),
  };

  test.each([
    [
      { closures: [{ kind: "weekly", weekday: "mon", weeks: [2, -1] }] },
      "Monday (week of month: 2, last)",
    ],
    [{ closures: [{ kind: "holiday", holiday: "chuseok" }] }, "Chuseok day"],
    [{ closures: [{ kind: "seasonal", start: "12-01", end: "02-29" }] }, "Dec 1 – Feb 29"],
    [{ closedDays: ["sun"] }, "Every Sunday"],
    [{ marketDays: [4, 9] }, "All but dates ending in 4, 9"],
    [{ closuresUnknown: true }, "Check ahead"],
    [{}, "None"],
  ])("%j reads as %s", (overrides, expected) => {
    expect(describeClosedDays({ ...alwaysOpenPlace, ...overrides }, wording)).toEqual([expected]);
  });
});
