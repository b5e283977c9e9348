import { useRouter } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useTranslation } from "react-i18next";
import { ConflictNotice } from "@/components/account/conflict-notice";
import { NewCardSheet } from "@/components/taxi/new-card-sheet";
import { MyStayCard, TaxiCardRow } from "@/components/taxi/taxi-card-row";
import { TaxiGuides } from "@/components/taxi/taxi-guides";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import { useStayCard, useTaxiCardsStore } from "@/stores/taxi-cards";

export default function TaxiCardsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const formSheet = useSheet();
  const stayCard = useStayCard();
  const cards = Object.values(useTaxiCardsStore((state) => state.cards));
  const otherCards = cards
    .filter((card) => card.id !== stayCard?.id)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));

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
        <TaxiGuides />
      </ScreenScroll>
      <BottomBar>
        {isOnline && (
          <Button
            variant="soft"
            label={t("taxi.findPlace")}
            layoutClassName="shrink grow"
            onPress={() => router.dismissTo("/explore")}
          />
        )}
        <Button
          icon={ClipboardPaste}
          label={t("taxi.addAddress")}
          layoutClassName="shrink grow"
          onPress={formSheet.open}
        />
      </BottomBar>
      <NewCardSheet {...formSheet.props} />
    </Screen>
  );
}
