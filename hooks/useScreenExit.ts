import { useFocusEffect } from "expo-router";
import { type RefObject, useCallback, useRef } from "react";
import { AppState } from "react-native";

/**
 * Calls `onExit`, which must be memoized, when the screen blurs, the component unmounts or the app
 * enters the background. The returned ref is true while the screen is blurred.
 */
export function useScreenExit(onExit: () => void): RefObject<boolean> {
  const isBlurredRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isBlurredRef.current = false;
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "background") onExit();
      });
      return () => {
        isBlurredRef.current = true;
        subscription.remove();
        onExit();
      };
    }, [onExit]),
  );

  return isBlurredRef;
}
