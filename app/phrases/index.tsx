import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { PhraseSearchScreen } from "@/components/phrases/phrase-search-screen";
import { getSetIcon } from "@/components/phrases/set-icons";
import { SituationGrid } from "@/components/phrases/situation-grid";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { useFavoritesSet } from "@/hooks/usePhraseSets";

export default function PhrasesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const favorites = useFavoritesSet();
  return (
    <PhraseSearchScreen title={t("learn.areas.phrases.title")}>
      <ScreenScroll>
        <ListGroup>
          <ListRow
            icon={getSetIcon(favorites.id)}
            title={favorites.title}
            subtitle={t("phrases.count", { count: favorites.phrases.length })}
            onPress={() => router.push(`/phrases/${favorites.id}`)}
          />
        </ListGroup>
        <Section title={t("phrases.situations")}>
          <SituationGrid />
        </Section>
      </ScreenScroll>
    </PhraseSearchScreen>
  );
}
