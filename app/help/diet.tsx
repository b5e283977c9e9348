import Maximize from "lucide-react-native/icons/maximize";
import { useTranslation } from "react-i18next";
import { DietCardText } from "@/components/help/diet-card-text";
import { DietOptions } from "@/components/help/diet-options";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FullScreenCard } from "@/components/ui/full-screen-card";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import help from "@/content/help/help.json";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useSheet } from "@/hooks/useSheet";
import { useDietStore } from "@/stores/diet";

export default function DietCardScreen() {
  const { t } = useTranslation();
  const fullScreen = useSheet();
  const { isCompact } = useLayoutSize();
  const hasSelection = useDietStore((state) => state.selectedIds.length > 0);
  return (
    <Screen>
      <ScreenHeader title={t("help.diet.title")} />
      <ScreenScroll>
        <Text className="text-muted-foreground">{t("help.diet.instructions")}</Text>
        <DietOptions title={t("help.diet.allergies")} items={help.allergens} />
        <DietOptions title={t("help.diet.diets")} items={help.diets} />
        {hasSelection && (
          <Card className="bg-white">
            <DietCardText size={18} />
          </Card>
        )}
        <Notice message={t("help.diet.caution")} />
      </ScreenScroll>
      <BottomBar>
        <Button
          icon={Maximize}
          label={t("help.diet.show")}
          disabled={!hasSelection}
          layoutClassName="flex-1"
          onPress={fullScreen.open}
        />
      </BottomBar>
      <FullScreenCard label={t("help.diet.title")} {...fullScreen.props}>
        <DietCardText size={isCompact ? 22 : 28} />
      </FullScreenCard>
    </Screen>
  );
}
