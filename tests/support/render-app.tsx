import { act, userEvent } from "@testing-library/react-native";
import { renderRouter, screen } from "expo-router/testing-library";
import { AppProviders } from "@/components/shell/app-providers";
import type { Route } from "@/dev/api/define-route";
import { FIXTURE_TIME } from "@/dev/api/fixtures/places";
import { createFakeAdapters, type FakeAdapters } from "@/dev/fakes";
import { initializeState } from "@/stores/initialize";
import { type Preferences, updatePreferences } from "@/stores/preferences";

interface RenderOptions {
  url?: string;
  adapters?: FakeAdapters;
  /** Replace the in-memory API's default routes. */
  routes?: Route[];
  isOnline?: boolean;
  preferences?: Partial<Preferences>;
  now?: Date;
  /** Runs after the stores are loaded and before the first render. */
  arrange?: (adapters: FakeAdapters) => unknown;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app, past onboarding, on fake adapters and a fake clock. */
export async function renderApp({
  url = "/",
  adapters = createFakeAdapters(),
  routes = [],
  isOnline = true,
  preferences,
  now = FIXTURE_TIME,
  arrange,
}: RenderOptions = {}) {
  jest.useFakeTimers({ now });
  for (const route of routes) adapters.http.overrideRoute(route);
  adapters.connectivity.setOnline(isOnline);
  initializeState(adapters);
  updatePreferences({ hasOnboarded: true, ...preferences });
  await arrange?.(adapters);
  const { getPathname } = renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return { adapters, getPathname };
}

/** Starts the app again with the storage of `adapters`. */
export function restartApp(adapters: FakeAdapters, options: RenderOptions = {}) {
  screen.unmount();
  return renderApp({ adapters, ...options });
}

/** Waits for the control with the accessible `name` and presses it. */
export async function pressControl(name: string | RegExp, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the content of the input labelled `label`. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
