import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { TouchableCard } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { KoreanText, Text } from "@/components/ui/text";
import { TileGrid } from "@/components/ui/tile-grid";
import { useContentText } from "@/hooks/useContentText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useLessonVisit } from "@/hooks/useLessonVisit";
import type { WordGroup } from "@/lib/learning/content";
import { getLessonPath } from "@/lib/learning/course";

interface WordListProps {
  group: WordGroup;
}

/** Lists the words of a reading game with their meanings, for study or look-up. */
export function WordList({ group }: WordListProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const getText = useContentText("lessons");
  const { isSingleColumn } = useLayoutSize();
  const groupPath = getLessonPath("game", group.id);
  useLessonVisit(group.id);
  return (
    <Screen>
      <ScreenHeader title={getText(group.id, "title")} />
      <ScreenScroll>
        <Text className="text-muted-foreground">{t("hangul.words.hint")}</Text>
        <TileGrid columnCount={isSingleColumn ? 1 : 2}>
          {group.words.map(({ id, ko }) => (
            <TouchableCard
              key={id}
              layoutClassName="grow"
              className="items-center gap-0.5 px-2 py-3"
              onPress={() => router.push(`${groupPath}/words/${id}`)}
            >
              <KoreanText size={22} weight="bold" className="text-center text-primary">
                {ko}
              </KoreanText>
              <Text variant="caption" className="text-center">
                {getText(id, "translation")}
              </Text>
            </TouchableCard>
          ))}
        </TileGrid>
      </ScreenScroll>
      <BottomBar>
        <Button
          label={t("hangul.takeQuiz")}
          layoutClassName="flex-1"
          onPress={() => router.push(`${groupPath}/quiz`)}
        />
      </BottomBar>
    </Screen>
  );
}
