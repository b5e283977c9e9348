import type account from "@/locales/en/account.json";
import type alarm from "@/locales/en/alarm.json";
import type audio from "@/locales/en/audio.json";
import type collections from "@/locales/en/collections.json";
import type common from "@/locales/en/common.json";
import type hangul from "@/locales/en/hangul.json";
import type help from "@/locales/en/help.json";
import type home from "@/locales/en/home.json";
import type learn from "@/locales/en/learn.json";
import type map from "@/locales/en/map.json";
import type onboarding from "@/locales/en/onboarding.json";
import type permissions from "@/locales/en/permissions.json";
import type phrases from "@/locales/en/phrases.json";
import type places from "@/locales/en/places.json";
import type plans from "@/locales/en/plans.json";
import type practice from "@/locales/en/practice.json";
import type profile from "@/locales/en/profile.json";
import type ratings from "@/locales/en/ratings.json";
import type taxi from "@/locales/en/taxi.json";
import type trips from "@/locales/en/trips.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: {
      translation: {
        account: typeof account;
        alarm: typeof alarm;
        audio: typeof audio;
        collections: typeof collections;
        common: typeof common;
        hangul: typeof hangul;
        help: typeof help;
        home: typeof home;
        learn: typeof learn;
        map: typeof map;
        onboarding: typeof onboarding;
        permissions: typeof permissions;
        phrases: typeof phrases;
        places: typeof places;
        plans: typeof plans;
        practice: typeof practice;
        profile: typeof profile;
        ratings: typeof ratings;
        taxi: typeof taxi;
        trips: typeof trips;
      };
    };
  }
}
