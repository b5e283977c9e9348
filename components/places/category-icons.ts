import type { LucideIcon } from "lucide-react-native";
import Anchor from "lucide-react-native/icons/anchor";
import Bath from "lucide-react-native/icons/bath";
import Bell from "lucide-react-native/icons/bell";
import Binoculars from "lucide-react-native/icons/binoculars";
import Castle from "lucide-react-native/icons/castle";
import Coffee from "lucide-react-native/icons/coffee";
import Crown from "lucide-react-native/icons/crown";
import Drama from "lucide-react-native/icons/drama";
import Droplets from "lucide-react-native/icons/droplets";
import FerrisWheel from "lucide-react-native/icons/ferris-wheel";
import Flower2 from "lucide-react-native/icons/flower-2";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import Mountain from "lucide-react-native/icons/mountain";
import Parasol from "lucide-react-native/icons/parasol";
import Sailboat from "lucide-react-native/icons/sailboat";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Signpost from "lucide-react-native/icons/signpost";
import Store from "lucide-react-native/icons/store";
import TrainFront from "lucide-react-native/icons/train-front";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Trees from "lucide-react-native/icons/trees";
import Utensils from "lucide-react-native/icons/utensils";
import type { Category } from "@/lib/places/categories";

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  palace: Crown,
  temple: Bell,
  hanok: House,
  fortress: Castle,
  heritage: ScrollText,
  museum: Landmark,
  market: Store,
  food: Utensils,
  cafe: Coffee,
  shopping: ShoppingBag,
  neighborhood: Signpost,
  park: Trees,
  garden: Flower2,
  waterside: Sailboat,
  beach: Parasol,
  harbor: Anchor,
  island: TreePalm,
  mountain: Mountain,
  waterfall: Droplets,
  viewpoint: Binoculars,
  "theme-park": FerrisWheel,
  entertainment: Drama,
  spa: Bath,
  transport: TrainFront,
};
