import Constants from "expo-constants";
import { Platform } from "react-native";
import type { MapAdapter } from "@/lib/platform/map";
import { NativeMapSurface } from "./map-surface";

export const nativeMap: MapAdapter = {
  get isAvailable() {
    return Platform.OS !== "android" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  },
  Surface: NativeMapSurface,
};
