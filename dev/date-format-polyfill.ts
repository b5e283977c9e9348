let polyfilledConstructor: typeof Intl.DateTimeFormat | undefined;

function loadPolyfill(): typeof Intl.DateTimeFormat {
  const installedConstructor = Intl.DateTimeFormat;
  // The locale data registers itself on the global constructor, so these must run in this order.
  require("@formatjs/intl-datetimeformat/polyfill-force.js");
  require("@formatjs/intl-datetimeformat/locale-data/ne.js");
  require("@formatjs/intl-datetimeformat/locale-data/mn.js");
  const loadedConstructor = Intl.DateTimeFormat;
  Intl.DateTimeFormat = installedConstructor;
  return loadedConstructor;
}

/** Supplies Nepali and Mongolian dates, for which desktop Chromium has no data, on first use. */
export function installDateFormatPolyfill(): void {
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(NativeConstructor, [locale, options]) {
      if (!/^(ne|mn)\b/.test(locale)) return new NativeConstructor(locale, options);
      polyfilledConstructor ??= loadPolyfill();
      return new polyfilledConstructor(locale, options);
    },
  });
}
