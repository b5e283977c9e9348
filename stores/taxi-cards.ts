import { randomUUID } from "expo-crypto";
import { z } from "zod";
import {
  findStayCard,
  type TaxiCard,
  type TaxiDestination,
  taxiCardSchema,
} from "@/lib/taxi/taxi-card";
import { createPersistedStore } from "./persistence";

const taxiCardsSchema = z.object({ cards: z.record(z.string(), taxiCardSchema) });

export const useTaxiCardsStore = createPersistedStore(
  { scope: "account", name: "taxi-cards", version: 1, schema: taxiCardsSchema },
  { cards: {} },
);

export function useStayCard(): TaxiCard | undefined {
  return useTaxiCardsStore(({ cards }) => findStayCard(Object.values(cards)));
}

export function saveTaxiCard(card: TaxiCard): void {
  useTaxiCardsStore.setState(({ cards }) => ({
    cards: { ...cards, [card.id]: { ...card, synced: false } },
  }));
}

/** Builds a card without saving it. */
export function buildTaxiCard(destination: TaxiDestination): TaxiCard {
  return {
    ...destination,
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    pinnedAt: null,
    synced: false,
  };
}

export function deleteTaxiCard(cardId: string): void {
  useTaxiCardsStore.setState(({ cards: { [cardId]: _deleted, ...cards } }) => ({ cards }));
}

export function unpinStay(): void {
  for (const card of Object.values(useTaxiCardsStore.getState().cards)) {
    if (card.pinnedAt !== null) saveTaxiCard({ ...card, pinnedAt: null });
  }
}

export function pinStay(card: TaxiCard): void {
  unpinStay();
  saveTaxiCard({ ...card, pinnedAt: new Date().toISOString() });
}
