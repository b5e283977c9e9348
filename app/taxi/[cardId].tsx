import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { TaxiCardPage } from "@/components/taxi/taxi-card-page";
import { useTaxiCardsStore } from "@/stores/taxi-cards";

export default function SavedTaxiCardScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  // A card stays on screen if another device deletes it while the driver is reading it.
  const card = useMemo(() => useTaxiCardsStore.getState().cards[cardId], [cardId]);
  return card ? <TaxiCardPage initialCard={card} /> : <NotFoundScreen />;
}
