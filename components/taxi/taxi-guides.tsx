import { useRouter } from "expo-router";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { useContentText } from "@/hooks/useContentText";

const GUIDES = [
  { id: "guide-airport", icon: PlaneLanding },
  { id: "guide-taxi", icon: CarTaxiFront },
];

export function TaxiGuides() {
  const router = useRouter();
  const getText = useContentText("help");
  return (
    <ListGroup>
      {GUIDES.map(({ id, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          title={getText(id, "title")}
          onPress={() => router.push(`/help/guides/${id}`)}
        />
      ))}
    </ListGroup>
  );
}
