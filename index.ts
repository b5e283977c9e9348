import { registerApp } from "@/components/shell/register-app";
import { nativeAdapters } from "@/lib/platform/native";

registerApp(nativeAdapters);
