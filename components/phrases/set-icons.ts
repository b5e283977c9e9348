import type { LucideIcon } from "lucide-react-native";
import BedDouble from "lucide-react-native/icons/bed-double";
import Bookmark from "lucide-react-native/icons/bookmark";
import Camera from "lucide-react-native/icons/camera";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import Clock from "lucide-react-native/icons/clock";
import Coffee from "lucide-react-native/icons/coffee";
import Hand from "lucide-react-native/icons/hand";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Music from "lucide-react-native/icons/music";
import Plane from "lucide-react-native/icons/plane";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Signpost from "lucide-react-native/icons/signpost";
import Siren from "lucide-react-native/icons/siren";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import TrainFront from "lucide-react-native/icons/train-front";
import Utensils from "lucide-react-native/icons/utensils";
import { FAVORITES_SET_ID } from "@/lib/phrases/phrase-sets";

const SET_ICONS: Record<string, LucideIcon> = {
  [FAVORITES_SET_ID]: Bookmark,
  greetings: Hand,
  numbers: Clock,
  food: Utensils,
  cafes: Coffee,
  shopping: ShoppingBag,
  taxis: CarTaxiFront,
  transit: TrainFront,
  directions: Signpost,
  hotels: BedDouble,
  airport: Plane,
  sightseeing: Camera,
  health: Stethoscope,
  emergencies: Siren,
  fandom: Music,
  living: House,
};

export function getSetIcon(setId: string): LucideIcon {
  return SET_ICONS[setId] ?? MessageCircle;
}
