import { Screen } from "@/components/ui/screen";

export default function TabScreen() {
  return <Screen>{null}</Screen>;
}
