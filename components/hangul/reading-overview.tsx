import { useRouter } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Blocks from "lucide-react-native/icons/blocks";
import BookOpen from "lucide-react-native/icons/book-open";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Link from "lucide-react-native/icons/link";
import PanelBottom from "lucide-react-native/icons/panel-bottom";
import Puzzle from "lucide-react-native/icons/puzzle";
import Route from "lucide-react-native/icons/route";
import Signpost from "lucide-react-native/icons/signpost";
import TrainFront from "lucide-react-native/icons/train-front";
import Utensils from "lucide-react-native/icons/utensils";
import Wind from "lucide-react-native/icons/wind";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useContentText } from "@/hooks/useContentText";
import { useLearningContent } from "@/hooks/useLearningContent";
import { getLessonPath, type LessonKind } from "@/lib/learning/course";
import { useProgressStore } from "@/stores/progress";

const LESSON_ICONS: Record<string, LucideIcon> = {
  "reading-syllable-blocks": Blocks,
  "reading-final-consonants": PanelBottom,
  "reading-linking": Link,
  "reading-nasalization": AudioLines,
  "reading-tensing": Zap,
  "reading-aspiration": Wind,
  "reading-rieul-changes": Route,
  "reading-palatalization": ArrowRightLeft,
  "game-stations": TrainFront,
  "game-signs": Signpost,
  "game-menu": Utensils,
};

interface LessonRowProps {
  kind: LessonKind;
  lessonId: string;
}

function LessonRow({ kind, lessonId }: LessonRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const getText = useContentText("lessons");
  const isCompleted = useProgressStore(({ progress }) => progress[lessonId]?.completed);
  const title = getText(lessonId, "title");
  return (
    <ListRow
      icon={LESSON_ICONS[lessonId] ?? BookOpen}
      title={title}
      subtitle={getText(lessonId, "summary")}
      aria-label={isCompleted ? t("hangul.completed", { label: title }) : undefined}
      trailing={isCompleted ? <Icon icon={CircleCheck} color="success" /> : undefined}
      onPress={() => router.push(getLessonPath(kind, lessonId))}
    />
  );
}

export function ReadingOverview() {
  const { t } = useTranslation();
  const router = useRouter();
  const { readingLessons, wordGroups } = useLearningContent();
  return (
    <>
      <ListGroup>
        {readingLessons.map(({ id }) => (
          <LessonRow key={id} kind="reading" lessonId={id} />
        ))}
      </ListGroup>
      <Section title={t("hangul.games")}>
        <ListGroup>
          {wordGroups.map(({ id }) => (
            <LessonRow key={id} kind="game" lessonId={id} />
          ))}
          <ListRow
            icon={Puzzle}
            title={t("hangul.builder.title")}
            subtitle={t("hangul.builder.summary")}
            onPress={() => router.push("/hangul/builder")}
          />
        </ListGroup>
      </Section>
    </>
  );
}
