import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";

// Android selects a custom font by family name only, so each weight is its own family.
const FONT_ASSETS = {
  "Inter-regular": Inter_400Regular,
  "Inter-semibold": Inter_600SemiBold,
  "Inter-bold": Inter_700Bold,
  "Pretendard-regular": require("pretendard/dist/public/static/Pretendard-Regular.otf"),
  "Pretendard-semibold": require("pretendard/dist/public/static/Pretendard-SemiBold.otf"),
  "Pretendard-bold": require("pretendard/dist/public/static/Pretendard-Bold.otf"),
};

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
