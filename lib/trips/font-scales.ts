/** Limits text that does not scroll, so that the stops keep most of a small screen. */
export const MAX_PINNED_FONT_SCALE = 1.3;

/** At a larger scale, a name such as "Gyeongbokgung" breaks mid-word on a 320 pt screen. */
export const MAX_PLACE_NAME_FONT_SCALE = 1.75;
