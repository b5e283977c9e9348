import { TextInput } from "react-native";
import { installDateFormatPolyfill } from "./date-format-polyfill";
import { IS_BROWSER } from "./environment";
import { installFontScalePolyfill } from "./font-scale-polyfill";
import { installWordBreakPolyfill } from "./word-break-polyfill";

if (IS_BROWSER) {
  // A sheet's text input calls this on blur, and react-native-web has it only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  installDateFormatPolyfill();
  installWordBreakPolyfill();
}

if (globalThis.nadeuriFontScale) installFontScalePolyfill(globalThis.nadeuriFontScale);
