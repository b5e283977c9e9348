import type { Schemas } from "@/lib/api/types";
import type { Language } from "@/lib/i18n/languages";
import type { Journey } from "./details";

type Translations = Schemas["RideLeg"]["translations"];

/** Returns `journey` with its line and stop names in `language`, where its rides translate them. */
export function localizeJourney(journey: Journey, language: Language): Journey {
  // Object.assign skips undefined, which a ride stored by an earlier release has for translations.
  const translations: Translations = Object.assign(
    {},
    ...journey.legs.map((leg) => ("routeId" in leg ? leg.translations : undefined)),
  );

  function getName(nameKo: string, storedName: string): string {
    if (language === "ko") return nameKo;
    return translations[nameKo]?.[language] ?? translations[nameKo]?.en ?? storedName;
  }

  const legs = journey.legs.map((leg) =>
    "routeId" in leg
      ? {
          ...leg,
          routeName: getName(leg.routeNameKo, leg.routeName),
          direction: getName(leg.directionKo, leg.direction),
          stops: leg.stops.map((stop) => ({ ...stop, name: getName(stop.nameKo, stop.name) })),
        }
      : { ...leg, toName: leg.toNameKo && leg.toName && getName(leg.toNameKo, leg.toName) },
  );
  return { ...journey, legs };
}
