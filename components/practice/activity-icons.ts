import type { LucideIcon } from "lucide-react-native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Headphones from "lucide-react-native/icons/headphones";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Puzzle from "lucide-react-native/icons/puzzle";
import type { ActivityId } from "@/lib/practice/activities";

export const ACTIVITY_ICONS: Record<ActivityId, LucideIcon> = {
  "role-play": MessagesSquare,
  listening: Headphones,
  sentences: Puzzle,
  shadowing: AudioLines,
};
