import { TextInput } from "react-native";
import { installDateFormatPolyfill } from "./date-format-polyfill";
import { IS_BROWSER } from "./environment";
import { installFontScalePolyfill } from "./font-scale-polyfill";
import { installWordBreakPolyfill } from "./word-break-polyfill";

/** A browser scrolls a clipping view to reveal a focused control, which a phone never does. */
function resetClippedScroll({ target }: Event): void {
  // Any assignment to scrollTop cancels a smooth horizontal scroll.
  if (!(target instanceof HTMLElement) || target.scrollTop === 0) return;
  if (getComputedStyle(target).overflowY === "hidden") target.scrollTop = 0;
}

if (IS_BROWSER) {
  // A sheet's text input calls this on blur, and react-native-web has it only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  installDateFormatPolyfill();
  installWordBreakPolyfill();
  document.addEventListener("scroll", resetClippedScroll, true);
}

if (globalThis.nadeuriFontScale) installFontScalePolyfill(globalThis.nadeuriFontScale);
