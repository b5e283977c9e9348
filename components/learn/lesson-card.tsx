import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LetterIllustration } from "@/components/hangul/letter-illustration";
import { Icon } from "@/components/ui/icon";
import { KoreanText, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useContentText } from "@/hooks/useContentText";
import { useHeroColors } from "@/hooks/useHeroColors";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useLearningContent } from "@/hooks/useLearningContent";
import type { CourseLesson } from "@/lib/learning/course";

const PICTURE_SIZE_POINTS = { regular: 88, compact: 68 };
const PICTURE_WORDS = { reading: "한글", game: "읽기", situation: "안녕" };

interface LessonProps {
  lesson: CourseLesson;
}

function LessonPicture({ lesson: { id, kind } }: LessonProps) {
  const { isCompact, isSingleColumn } = useLayoutSize();
  const size = PICTURE_SIZE_POINTS[isCompact ? "compact" : "regular"];
  if (isSingleColumn) return null;
  if (kind === "letter") return <LetterIllustration letterId={id} size={size} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-button bg-card"
      style={{ width: size, height: size }}
    >
      <KoreanText variant="title" allowFontScaling={false} className="text-primary">
        {PICTURE_WORDS[kind]}
      </KoreanText>
    </View>
  );
}

function useLessonHeading({ id, kind }: CourseLesson): { title: string; caption: string } {
  const { t } = useTranslation();
  const getLessonText = useContentText("lessons");
  const getPhraseText = useContentText("phrases");
  const letter = useLearningContent().lettersById.get(id);
  if (letter)
    return {
      title: `${letter.letter} · ${letter.soundLabel}`,
      caption: getLessonText(`unit-${letter.unitId}`, "title"),
    };
  if (kind === "situation")
    return {
      title: getPhraseText(`situation-${id}`, "title"),
      caption: t("learn.areas.phrases.title"),
    };
  return { title: getLessonText(id, "title"), caption: t("hangul.tracks.reading") };
}

interface LessonCardProps extends LessonProps {
  label: string;
  onPress: () => void;
}

export function LessonCard({ lesson, label, onPress }: LessonCardProps) {
  const { backgroundColor, color, colorToken } = useHeroColors();
  const { title, caption } = useLessonHeading(lesson);
  return (
    <Touchable aria-label={`${label}: ${title}`} onPress={onPress}>
      <View className="flex-row items-center gap-3.5 rounded-hero p-4" style={{ backgroundColor }}>
        <LessonPicture lesson={lesson} />
        <View className="flex-1 gap-0.5">
          <Text variant="caption" weight="semibold" style={{ color }}>
            {label}
          </Text>
          {lesson.kind === "letter" ? (
            <KoreanText variant="title" style={{ color }}>
              {title}
            </KoreanText>
          ) : (
            <Text variant="section" style={{ color }}>
              {title}
            </Text>
          )}
          <Text variant="caption" style={{ color }}>
            {caption}
          </Text>
        </View>
        <Icon icon={ArrowRight} color={colorToken} size={22} />
      </View>
    </Touchable>
  );
}
