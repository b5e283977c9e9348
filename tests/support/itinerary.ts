import { screen } from "expo-router/testing-library";
import { ScrollView } from "react-native";
import { TWO_DAY_PLAN } from "@/dev/api/fixtures/plans";
import { buildPlanDetails } from "@/lib/trips/details";
import { storeTripDetails } from "@/stores/trip-details";
import { setDraft } from "@/stores/trip-draft";
import { pressControl, renderApp } from "./render-app";
import { createSampleTrip } from "./trips";

// Reanimated warns about a scroll view without a native tag, and Jest assigns none.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

/** Starts the app with the sample trip as its draft, by default on its itinerary. */
export async function renderDraft({
  plan = TWO_DAY_PLAN,
  isEdited = false,
  arrange = undefined,
  ...options
} = {}) {
  const trip = createSampleTrip(plan);
  const app = await renderApp({
    url: `/trips/${trip.id}`,
    arrange(adapters) {
      setDraft({ trip, isEdited, planInput: { isFromNow: false, seed: 0 } });
      storeTripDetails(buildPlanDetails(plan));
      arrange?.(adapters);
    },
    ...options,
  });
  return { ...app, trip };
}

/** Returns the arrival time and name of each stop on screen. */
export function getStopLabels() {
  return screen
    .queryAllByLabelText(/^\d\d:\d\d, /)
    .map(({ props }) => props.accessibilityLabel.split(", ").slice(0, 2).join(" "));
}

export async function selectStopOption(placeName: string, option: string) {
  await pressControl(new RegExp(`^\\d\\d:\\d\\d, ${placeName}`));
  await pressControl(option);
}

export async function selectTripOption(option: string) {
  await pressControl("Trip options");
  await pressControl(option);
}

export async function selectMarchDays(...daysOfMonth: number[]) {
  for (const day of daysOfMonth) await pressControl(new RegExp(`March ${day}, 2027`), "checkbox");
}
