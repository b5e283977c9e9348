import { useRouter } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useTranslation } from "react-i18next";
import { ConflictNotice } from "@/components/account/conflict-notice";
import { CardFormSheet } from "@/components/taxi/card-form-sheet";
import { MyStayCard, TaxiCardRow } from "@/components/taxi/taxi-card-row";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useSheet } from "@/hooks/useSheet";
import type { CardFormValues } from "@/lib/taxi/card-form";
import { EMPTY_DESTINATION } from "@/lib/taxi/taxi-card";
import { buildTaxiCard, saveTaxiCard, useStayCard, useTaxiCardsStore } from "@/stores/taxi-cards";

export default function TaxiCardsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const formSheet = useSheet();
  const stayCard = useStayCard();
  const cards = Object.values(useTaxiCardsStore((state) => state.cards));
  const otherCards = cards
    .filter((card) => card.id !== stayCard?.id)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));

  function createCard(values: CardFormValues): void {
    const card = buildTaxiCard({ ...EMPTY_DESTINATION, ...values });
    saveTaxiCard(card);
    router.push(`/taxi/${card.id}`);
  }

  return (
    <Screen>
      <ScreenHeader title={t("taxi.title")} />
      <ScreenScroll className="gap-3">
        <ConflictNotice collection="taxiCards" />
        <MyStayCard />
        {otherCards.map((card) => (
          <TaxiCardRow key={card.id} card={card} />
        ))}
        {cards.length === 0 && (
          <EmptyState
            picture="taxi"
            title={t("taxi.emptyTitle")}
            message={t("taxi.emptyMessage")}
          />
        )}
      </ScreenScroll>
      <BottomBar>
        <Button
          variant="soft"
          label={t("taxi.findPlace")}
          layoutClassName="shrink grow"
          onPress={() => router.dismissTo("/explore")}
        />
        <Button
          icon={ClipboardPaste}
          label={t("taxi.addAddress")}
          layoutClassName="shrink grow"
          onPress={formSheet.open}
        />
      </BottomBar>
      <CardFormSheet
        title={t("taxi.newCard")}
        values={EMPTY_DESTINATION}
        onSubmit={createCard}
        {...formSheet.props}
      />
    </Screen>
  );
}
