import { useRouter } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LetterIllustration } from "@/components/hangul/letter-illustration";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { KoreanText, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useContentText } from "@/hooks/useContentText";
import { useHeroColors } from "@/hooks/useHeroColors";
import { useLearningContent } from "@/hooks/useLearningContent";
import {
  type CourseLesson,
  findLessonToContinue,
  getLessonPath,
  listCourseLessons,
} from "@/lib/learning/course";
import { useLastLessonStore } from "@/stores/last-lesson";
import { useProgressStore } from "@/stores/progress";

const PICTURE_SIZE_POINTS = 88;
const PICTURE_WORDS = { reading: "한글", game: "읽기", situation: "안녕" };

interface LessonProps {
  lesson: CourseLesson;
}

function LessonPicture({ lesson: { id, kind } }: LessonProps) {
  if (kind === "letter") return <LetterIllustration letterId={id} size={PICTURE_SIZE_POINTS} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-button bg-card"
      style={{ width: PICTURE_SIZE_POINTS, height: PICTURE_SIZE_POINTS }}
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
      title: `${letter.letter}  ${letter.soundLabel}`,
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
}

function LessonCard({ lesson, label }: LessonCardProps) {
  const router = useRouter();
  const { backgroundColor, color, colorToken } = useHeroColors();
  const { title, caption } = useLessonHeading(lesson);
  return (
    <Touchable
      aria-label={`${label}: ${title}`}
      onPress={() => router.push(getLessonPath(lesson.kind, lesson.id))}
    >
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

export function ContinueCard() {
  const { t } = useTranslation();
  const progress = useProgressStore((state) => state.progress);
  const lastLessonId = useLastLessonStore((state) => state.lessonId);
  const lessons = listCourseLessons(useLearningContent());
  const lesson = findLessonToContinue(lessons, progress, lastLessonId);
  if (!lesson) return <Notice tone="success" icon={Trophy} message={t("learn.courseComplete")} />;
  const hasStarted = lastLessonId !== null || lesson !== lessons[0];
  return <LessonCard lesson={lesson} label={hasStarted ? t("learn.continue") : t("learn.start")} />;
}
