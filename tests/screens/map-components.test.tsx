import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { DirectionsButton } from "@/components/directions/directions-button";
import { MapAppRow } from "@/components/directions/map-app-row";
import { StopsMap } from "@/components/map/stops-map";
import { MARKET, PALACE, TOWER } from "@/dev/api/fixtures/places";
import { createFakeAdapters } from "@/dev/fakes";
import { AdaptersContext } from "@/hooks/useAdapters";
import { createQueryClient } from "@/lib/api/query-client";
import { initializeState } from "@/stores/initialize";
import { layOutMap } from "@/tests/support/map";
import { pressControl } from "@/tests/support/render-app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const STOPS = [PALACE, MARKET, TOWER];

function renderWithAdapters(element, { isOnline = true, isMapAvailable = true } = {}) {
  jest.useFakeTimers();
  const adapters = createFakeAdapters();
  adapters.connectivity.setOnline(isOnline);
  adapters.map.isAvailable = isMapAvailable;
  initializeState(adapters);
  render(
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={createQueryClient()}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          {element}
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </AdaptersContext>,
  );
  return adapters;
}

describe("DirectionsButton", () => {
  const controls = (
    <>
      <MapAppRow />
      <DirectionsButton destination={PALACE} />
    </>
  );

  test("one tap opens Naver Map", async () => {
    const { links } = renderWithAdapters(controls);

    await pressControl("Directions");

    expect(links.openedUrls).toEqual([expect.stringMatching(/^nmap:/)]);
  });

  test("KakaoMap opens once it is selected", async () => {
    const { links } = renderWithAdapters(controls);
    await pressControl(/App for directions/);
    await pressControl("KakaoMap", "radio");

    await pressControl("Directions");

    expect(links.openedUrls).toEqual([expect.stringMatching(/^kakaomap:/)]);
  });

  test("a missing app opens its page in the platform's store", async () => {
    const { links } = renderWithAdapters(controls);
    links.rejectScheme("nmap");

    await pressControl("Directions");

    const expectedUrl = Platform.select({
      ios: "https://apps.apple.com/app/id311867728",
      android: "https://play.google.com/store/apps/details?id=com.nhn.android.nmap",
    });
    expect(links.openedUrls).toEqual([expectedUrl]);
  });

  test("a store page that does not open is reported", async () => {
    const { links } = renderWithAdapters(controls);
    links.rejectScheme("nmap");
    links.rejectScheme("https");

    await pressControl("Directions");

    expect(await screen.findByText(/Couldn’t open Naver Map/)).toBeOnTheScreen();
  });

  test("offline, the taxi card is offered instead", async () => {
    const { links } = renderWithAdapters(controls, { isOnline: false });

    await pressControl("Directions");

    expect(screen.getByRole("button", { name: "Taxi card" })).toBeOnTheScreen();
    expect(links.openedUrls).toEqual([]);
  });

  test("offline, the Korean name can be copied", async () => {
    renderWithAdapters(controls, { isOnline: false });

    await pressControl("Directions");
    await pressControl("Copy Korean name");

    expect(setStringAsync).toHaveBeenCalledWith(PALACE.nameKo);
  });
});

describe("StopsMap", () => {
  test("a line joins the stops in order", async () => {
    const { map } = renderWithAdapters(<StopsMap stops={STOPS} />);

    await layOutMap();

    expect(map.getSurfaceProps().line.points).toEqual(STOPS);
  });

  test("a label starts with the number of its stop", async () => {
    renderWithAdapters(<StopsMap stops={STOPS} />);

    await layOutMap();

    expect(screen.getByText(`2. ${MARKET.name}`)).toBeOnTheScreen();
  });

  test("a numbered marker selects its stop", async () => {
    const onSelectStop = jest.fn();
    renderWithAdapters(<StopsMap stops={STOPS} onSelectStop={onSelectStop} />);
    await layOutMap();

    await pressControl(`Stop 2: ${MARKET.name}`);

    expect(onSelectStop).toHaveBeenCalledWith(MARKET.id);
  });

  test("without a map the stops are listed", () => {
    renderWithAdapters(<StopsMap stops={STOPS} />, { isMapAvailable: false });

    for (const { name } of STOPS) expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test("offline, an error with Retry replaces the map", () => {
    renderWithAdapters(<StopsMap stops={STOPS} />, { isOnline: false });

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.queryByTestId("map-frame")).toBeNull();
  });
});
