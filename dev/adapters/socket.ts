export { nativeSocket as devSocket } from "@/lib/platform/native/socket";
