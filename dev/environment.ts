/** False in Expo Go. */
export const IS_BROWSER = typeof document !== "undefined";
