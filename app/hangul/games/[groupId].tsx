import { ReadingGame } from "@/components/hangul/reading-game";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";

export default function ReadingGameScreen() {
  const group = useRouteItem("groupId", useLearningContent().wordGroups);
  return group ? <ReadingGame key={group.id} group={group} /> : <NotFoundScreen />;
}
