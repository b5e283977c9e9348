import { useTranslation } from "react-i18next";
import { SyllableBuilder } from "@/components/hangul/syllable-builder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";

export default function SyllableBuilderScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("hangul.builder.title")} />
      <ScreenScroll>
        <SyllableBuilder />
      </ScreenScroll>
    </Screen>
  );
}
