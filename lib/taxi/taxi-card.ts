import { z } from "zod";
import type { Language } from "@/lib/i18n/languages";

/** The driver's text is Korean in every interface language, so it is not in locales/. */
export const DRIVER_TEXT = {
  request: "기사님, 여기로 가 주세요.",
  dropOffLabel: "내리는 곳",
  addressLabel: "주소",
};

export const MAX_CARD_FIELD_LENGTH = 300;

const destinationSchema = z.object({
  placeId: z.string().nullable(),
  /** The name that the passenger reads, used where `names` lacks the interface language. */
  name: z.string(),
  names: z.record(z.string(), z.string()),
  nameKo: z.string(),
  dropOff: z.string(),
  addressKo: z.string(),
});

export const taxiCardSchema = destinationSchema.extend({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  /** Two devices can pin different cards; the latest pin is "My stay". */
  pinnedAt: z.iso.datetime().nullable(),
  synced: z.boolean(),
});

export type TaxiDestination = z.infer<typeof destinationSchema>;
export type TaxiCard = z.infer<typeof taxiCardSchema>;

export const EMPTY_DESTINATION: TaxiDestination = {
  placeId: null,
  name: "",
  names: {},
  nameKo: "",
  dropOff: "",
  addressKo: "",
};

export function getDestinationName(destination: TaxiDestination, language: Language): string {
  return (
    destination.names[language] || destination.name || destination.nameKo || destination.addressKo
  );
}

export function findStayCard(cards: TaxiCard[]): TaxiCard | undefined {
  return cards
    .filter((card) => card.pinnedAt !== null)
    .sort((first, second) => String(second.pinnedAt).localeCompare(String(first.pinnedAt)))[0];
}

export function hasHangul(text: string): boolean {
  return /[가-힣]/.test(text.normalize("NFC"));
}

export function buildSpokenRequest({ nameKo, dropOff, addressKo }: TaxiDestination): string {
  const sentences = [
    DRIVER_TEXT.request,
    nameKo && `${nameKo}.`,
    addressKo && `주소는 ${addressKo}입니다.`,
    dropOff && `${dropOff}에서 내려 주세요.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
