import { useLocalSearchParams } from "expo-router";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { NewTaxiCard, PlaceTaxiCard } from "@/components/taxi/new-taxi-card";
import { cardFormSchema } from "@/lib/taxi/card-form";
import { EMPTY_DESTINATION } from "@/lib/taxi/taxi-card";

type Params = Partial<Record<"placeId" | "name" | "nameKo" | "addressKo", string>>;

export default function NewTaxiCardScreen() {
  const { placeId, name = "", nameKo = "", addressKo = "" } = useLocalSearchParams<Params>();
  if (placeId) return <PlaceTaxiCard key={placeId} placeId={placeId} />;

  const { data: values } = cardFormSchema.safeParse({ nameKo, addressKo, dropOff: "" });
  if (!values) return <NotFoundScreen />;
  return (
    <NewTaxiCard
      key={nameKo + addressKo}
      destination={{ ...EMPTY_DESTINATION, ...values, name: String(name) }}
    />
  );
}
