import { WordLesson } from "@/components/hangul/word-lesson";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";

export default function WordScreen() {
  const group = useRouteItem("groupId", useLearningContent().wordGroups);
  const word = useRouteItem("wordId", group?.words ?? []);
  return group && word ? <WordLesson group={group} word={word} /> : <NotFoundScreen />;
}
