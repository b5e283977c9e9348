import { LetterLesson } from "@/components/hangul/letter-lesson";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";

export default function LetterScreen() {
  const letter = useRouteItem("letterId", useLearningContent().letters);
  return letter ? <LetterLesson key={letter.id} letter={letter} /> : <NotFoundScreen />;
}
