import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { usePlace } from "@/hooks/usePlace";
import type { TaxiCard, TaxiDestination } from "@/lib/taxi/taxi-card";
import { buildTaxiCard, useTaxiCardsStore } from "@/stores/taxi-cards";
import { TaxiCardPage } from "./taxi-card-page";

function findPlaceCard(placeId: string): TaxiCard | undefined {
  return Object.values(useTaxiCardsStore.getState().cards).find((card) => card.placeId === placeId);
}

interface NewTaxiCardProps {
  destination: TaxiDestination;
}

export function NewTaxiCard({ destination }: NewTaxiCardProps) {
  const [card] = useState(() => buildTaxiCard(destination));
  return <TaxiCardPage initialCard={card} />;
}

interface PlaceTaxiCardProps {
  placeId: string;
}

/** Opens the card already saved for `placeId`, with its edits, or else a new one. */
export function PlaceTaxiCard({ placeId }: PlaceTaxiCardProps) {
  const { t } = useTranslation();
  const query = usePlace(placeId);
  const [savedCard] = useState(() => findPlaceCard(placeId));
  if (savedCard) return <TaxiCardPage initialCard={savedCard} />;
  if (query.data) {
    const { name, names, nameKo, dropOff, addressKo } = query.data;
    return <NewTaxiCard destination={{ placeId, name, names, nameKo, dropOff, addressKo }} />;
  }
  const skeleton = (
    <SkeletonGroup className="px-4">
      <Skeleton className="h-[420px] rounded-hero" />
    </SkeletonGroup>
  );
  return (
    <Screen>
      <ScreenHeader title={t("taxi.showDriver")} />
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
