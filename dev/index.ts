import "@expo/metro-runtime";
import "./browser-polyfills";
import { registerApp } from "@/components/shell/register-app";
import { devAdapters } from "./adapters";

registerApp(devAdapters);
