import { useRouter } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useLearningContent } from "@/hooks/useLearningContent";
import { findLessonToContinue, getLessonPath, listCourseLessons } from "@/lib/learning/course";
import { useLastLessonStore } from "@/stores/last-lesson";
import { useProgressStore } from "@/stores/progress";
import { LessonCard } from "./lesson-card";

export function ContinueCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const progress = useProgressStore((state) => state.progress);
  const lastLessonId = useLastLessonStore((state) => state.lessonId);
  const lessons = listCourseLessons(useLearningContent());
  const lesson = findLessonToContinue(lessons, progress, lastLessonId);
  if (!lesson) return <Notice tone="success" icon={Trophy} message={t("learn.courseComplete")} />;
  const hasStarted = lastLessonId !== null || lesson !== lessons[0];
  return (
    <LessonCard
      lesson={lesson}
      onPress={() => router.push(getLessonPath(lesson.kind, lesson.id))}
      label={hasStarted ? t("learn.continue") : t("learn.start")}
    />
  );
}
