import Bookmark from "lucide-react-native/icons/bookmark";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Maximize from "lucide-react-native/icons/maximize";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TravelHelpRow } from "@/components/help/phone-numbers";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { FullScreenCard } from "@/components/ui/full-screen-card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/useGoBack";
import { useSheet } from "@/hooks/useSheet";
import { hasHangul, type TaxiCard } from "@/lib/taxi/taxi-card";
import { deleteTaxiCard, saveTaxiCard, useTaxiCardsStore } from "@/stores/taxi-cards";
import { showToast } from "@/stores/toast";
import { CardOptions } from "./card-options";
import { DriverText } from "./driver-text";
import { SpeakRequestButton } from "./speak-request-button";

interface TaxiCardPageProps {
  /** Shown while the store has no card with its id. */
  initialCard: TaxiCard;
}

export function TaxiCardPage({ initialCard }: TaxiCardPageProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const fullScreen = useSheet();
  const savedCard = useTaxiCardsStore((state) => state.cards[initialCard.id]);
  const card = savedCard ?? initialCard;

  function deleteCard(): void {
    goBack();
    deleteTaxiCard(card.id);
    showToast({ message: t("taxi.deleted"), onUndo: () => saveTaxiCard(card) });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("taxi.showDriver")}
        actions={
          <IconButton icon={Maximize} label={t("taxi.fullScreen")} onPress={fullScreen.open} />
        }
      />
      <ScreenScroll className="pt-0">
        <View className="rounded-hero bg-taxi p-[22px]">
          <DriverText destination={card} layout="card" />
        </View>
        {!hasHangul(card.addressKo || card.nameKo) && (
          <>
            <Notice tone="warning" icon={TriangleAlert} message={t("taxi.noHangul")} />
            <ListGroup>
              <TravelHelpRow />
            </ListGroup>
          </>
        )}
        {savedCard && (
          <View aria-live="polite" className="flex-row items-center justify-center gap-1.5">
            <Icon icon={CircleCheck} color="success" size={16} />
            <Text variant="caption" className="shrink text-muted-foreground">
              {t("taxi.saved")}
            </Text>
          </View>
        )}
        <CardOptions card={card} />
      </ScreenScroll>
      <BottomBar>
        {savedCard ? (
          <Button
            variant="soft"
            icon={Trash2}
            className="min-w-16"
            label={t("common.delete")}
            onPress={deleteCard}
          />
        ) : (
          <Button
            variant="soft"
            icon={Bookmark}
            haptic="success"
            label={t("common.save")}
            onPress={() => saveTaxiCard(card)}
          />
        )}
        <SpeakRequestButton destination={card} />
      </BottomBar>
      <FullScreenCard surface="taxi" label={t("taxi.showDriver")} {...fullScreen.props}>
        <DriverText destination={card} layout="fullScreen" />
      </FullScreenCard>
    </Screen>
  );
}
