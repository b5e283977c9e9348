import { fireEvent, screen } from "@testing-library/react-native";
import { SESSION_GRANT, SIGN_IN_CODE } from "@/dev/api/fixtures/account";
import type { FakeAdapters } from "@/dev/fakes";
import { beginSession } from "@/stores/session";
import { advanceTime, enterText, pressControl } from "./render-app";

/** Pass as `arrange` to `renderApp` to start signed in. */
export function arrangeSession({ secureStorage }: FakeAdapters) {
  beginSession(secureStorage, SESSION_GRANT);
}

export async function submitEmail(email = SESSION_GRANT.email) {
  await enterText("Email", email);
  await pressControl("Email me a code");
}

/** Sets the text as autofill does. `enterText` would blur an input that sign-in has unmounted. */
export async function autofillCode() {
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), SIGN_IN_CODE);
  await advanceTime(100);
}

/** Fills in the sign-in sheet, which must be open. */
export async function completeSignIn() {
  await submitEmail();
  await autofillCode();
}
