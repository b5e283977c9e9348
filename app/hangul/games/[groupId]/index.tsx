import { WordList } from "@/components/hangul/word-list";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";

export default function WordListScreen() {
  const group = useRouteItem("groupId", useLearningContent().wordGroups);
  return group ? <WordList key={group.id} group={group} /> : <NotFoundScreen />;
}
