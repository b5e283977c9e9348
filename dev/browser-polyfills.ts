import { TextInput } from "react-native";
import { installDateFormatPolyfill } from "./date-format-polyfill";
import { IS_BROWSER } from "./environment";
import { installFontScalePolyfill } from "./font-scale-polyfill";

// A sheet's text input calls this on blur, and react-native-web has it only under its former name.
if (IS_BROWSER) {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

if (IS_BROWSER) installDateFormatPolyfill();

if (globalThis.nadeuriFontScale) installFontScalePolyfill(globalThis.nadeuriFontScale);
