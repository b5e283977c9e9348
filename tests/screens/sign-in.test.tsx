import { act, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { SESSION_GRANT, SIGN_IN_CODE } from "@/dev/api/fixtures/account";
import { PALACE } from "@/dev/api/fixtures/places";
import { useRatingsStore } from "@/stores/ratings";
import { arrangeSession, completeSignIn, submitEmail } from "@/tests/support/account";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from "@/tests/support/render-app";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const PLACE_URL = `/places/${PALACE.id}`;

async function openSignInSheet(options = {}) {
  const app = await renderApp({ url: "/profile", ...options });
  await pressControl("Sign in");
  return app;
}

describe("sign-in", () => {
  test("signing in during onboarding opens Home", async () => {
    const { getPathname } = await openSignInSheet({
      url: "/",
      preferences: { hasOnboarded: false },
    });

    await completeSignIn();

    expect(getPathname()).toBe("/");
  });

  test("the session survives a restart", async () => {
    const { adapters } = await openSignInSheet();
    await completeSignIn();

    await restartApp(adapters, { url: "/profile" });

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });

  test("the code is requested in the interface language", async () => {
    const { adapters } = await renderApp({ url: "/profile", preferences: { language: "ko" } });
    await pressControl("로그인");

    await enterText("이메일", " mina@example.com ");
    await pressControl("인증번호 받기");
    await screen.findByLabelText("6자리 인증번호");

    const [request] = adapters.http.getRequests("post", "/auth/request-code");
    expect(request.body).toEqual({ email: "mina@example.com", lang: "ko" });
  });

  test.each(["mina@example", "refused@by.server"])(
    "%s gets an error beside the field",
    async (email) => {
      const refusal = defineRoute("post", "/auth/request-code", () =>
        createErrorResponse(422, "invalid_request", "email"),
      );
      await openSignInSheet({ routes: [refusal] });

      await submitEmail(email);

      expect(await screen.findByText(/Check your email address/)).toBeOnTheScreen();
    },
  );

  test("a wrong code is refused with a message", async () => {
    await openSignInSheet();
    await submitEmail();

    await enterText("6-digit code", "000000");

    expect(await screen.findByText(/Wrong or expired code/)).toBeOnTheScreen();
  });

  test("a copied email signs in through Paste", async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(`Within 10 minutes: ${SIGN_IN_CODE}`);
    await openSignInSheet();
    await submitEmail();

    await pressControl("Paste code");

    expect(await screen.findByText(SESSION_GRANT.email)).toBeOnTheScreen();
  });

  test("Retry sends the typed code again after the offline error", async () => {
    const { adapters } = await openSignInSheet();
    await submitEmail();
    await screen.findByLabelText("6-digit code");
    act(() => adapters.connectivity.setOnline(false));
    await enterText("6-digit code", SIGN_IN_CODE);
    await screen.findByText(/Check your internet and try again/);

    act(() => adapters.connectivity.setOnline(true));
    await pressControl("Retry");

    expect(await screen.findByText(SESSION_GRANT.email)).toBeOnTheScreen();
  });

  test("a new code can be requested after 30 seconds", async () => {
    const { adapters } = await openSignInSheet();
    await submitEmail();
    await screen.findByText(/resend in 30 s/);

    await advanceTime(31_000);
    await pressControl("Send a new code");
    await screen.findByText(/resend in 30 s/);

    expect(adapters.http.getRequests("post", "/auth/request-code")).toHaveLength(2);
  });

  test("reopening the sheet returns to the code that was sent", async () => {
    await openSignInSheet();
    await submitEmail();
    await screen.findByLabelText("6-digit code");

    await pressControl("Close");
    await pressControl("Sign in");

    expect(screen.getByLabelText("6-digit code")).toBeOnTheScreen();
  });
});

describe("rating", () => {
  function setServerSummary({ http }, summary) {
    http.overrideRoute(defineRoute("get", "/ratings/{target_type}/{target_id}", () => summary));
    http.overrideRoute(defineRoute("get", "/places/{place_id}", () => ({ ...PALACE, ...summary })));
  }

  test("acceptance check 7: a guest's star opens the sign-in sheet and stores no rating", async () => {
    const { adapters } = await renderApp({ url: PLACE_URL });

    await pressControl("4 stars", "radio");
    await advanceTime(1_000);

    expect(screen.getByRole("heading", { name: "Sign in to Nadeuri" })).toBeOnTheScreen();
    expect(useRatingsStore.getState().ratings).toEqual({});
    expect(adapters.http.getRequests("post", "/ratings")).toEqual([]);
  });

  test("the rating that asked for sign-in is sent afterwards", async () => {
    const { adapters } = await renderApp({ url: PLACE_URL });
    await pressControl("4 stars", "radio");

    await completeSignIn();
    await advanceTime(100);

    expect(adapters.http.getRequests("post", "/ratings")).toMatchObject([
      { body: { targetId: PALACE.id, stars: 4 } },
    ]);
  });

  test("a live update shows a new average on the open page", async () => {
    const { adapters } = await renderApp({ url: PLACE_URL });
    await screen.findByLabelText("4.5 out of 5, from 2 ratings");
    await advanceTime(100);

    setServerSummary(adapters, { ratingAvg: 4, ratingCount: 3 });
    act(() => adapters.socket.connections.at(-1).send(`rating:place:${PALACE.id}`));

    expect(await screen.findByLabelText("4.0 out of 5, from 3 ratings")).toBeOnTheScreen();
  });

  test("the user's own rating updates the average without a socket", async () => {
    const { adapters } = await renderApp({ url: PLACE_URL, arrange: arrangeSession });
    await screen.findByLabelText("4.5 out of 5, from 2 ratings");
    await advanceTime(100);

    setServerSummary(adapters, { ratingAvg: 4, ratingCount: 3 });
    await pressControl("3 stars", "radio");

    expect(await screen.findByLabelText("4.0 out of 5, from 3 ratings")).toBeOnTheScreen();
  });
});
