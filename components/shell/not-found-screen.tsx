import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          picture="not-found"
          title={t("common.errors.notFound.title")}
          message={t("common.errors.notFound.message")}
          action={{ label: t("common.goHome"), onPress: () => router.dismissTo("/") }}
        />
      </ScreenScroll>
    </Screen>
  );
}
