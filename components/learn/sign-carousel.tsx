import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { WordSign } from "@/components/hangul/word-sign";
import { Carousel } from "@/components/ui/carousel";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useContentText } from "@/hooks/useContentText";
import { useLearningContent } from "@/hooks/useLearningContent";
import type { WordGroup } from "@/lib/learning/content";
import { getLessonPath } from "@/lib/learning/course";

const TILE_WIDTH_POINTS = 148;
const MAX_TILE_SCALE = 1.8;
const SIGN_SCALE = 0.55;

interface SignTileProps {
  group: WordGroup;
}

function SignTile({ group: { id, words } }: SignTileProps) {
  const router = useRouter();
  const getText = useContentText("lessons");
  const { fontScale } = useWindowDimensions();
  const width = TILE_WIDTH_POINTS * Math.min(Math.max(fontScale, 1), MAX_TILE_SCALE);
  return (
    <View style={{ width }}>
      <Touchable onPress={() => router.push(getLessonPath("game", id))}>
        <View
          aria-hidden
          className="mb-1.5 h-[104px] items-center justify-center overflow-hidden rounded-button bg-soft"
        >
          <View
            className="absolute items-center px-4"
            style={{ width: width / SIGN_SCALE, transform: [{ scale: SIGN_SCALE }] }}
          >
            <WordSign groupId={id} text={words[0]?.ko ?? ""} />
          </View>
        </View>
        <Text variant="label" size={14}>
          {getText(id, "title")}
        </Text>
      </Touchable>
    </View>
  );
}

export function SignCarousel() {
  const { t } = useTranslation();
  const { wordGroups } = useLearningContent();
  return (
    <Section title={t("learn.signs")}>
      <Carousel>
        {wordGroups.map((group) => (
          <SignTile key={group.id} group={group} />
        ))}
      </Carousel>
    </Section>
  );
}
