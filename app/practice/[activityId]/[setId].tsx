import { PhraseGame } from "@/components/practice/phrase-game";
import { RolePlay } from "@/components/practice/role-play";
import { Shadowing } from "@/components/practice/shadowing";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRoutePhraseSet } from "@/hooks/usePhraseSets";
import { useRouteActivity } from "@/hooks/useRouteActivity";
import { getExerciseId } from "@/lib/practice/activities";
import { findDialogue } from "@/lib/practice/role-play";

export default function ActivityScreen() {
  const activityId = useRouteActivity();
  const set = useRoutePhraseSet();
  const { dialogues } = useLearningContent();
  if (!activityId || !set) return <NotFoundScreen />;

  const key = getExerciseId(activityId, set.id);
  if (activityId === "shadowing") return <Shadowing key={key} set={set} />;
  if (activityId !== "role-play") return <PhraseGame key={key} activityId={activityId} set={set} />;
  const dialogue = findDialogue(dialogues, set.id);
  return dialogue ? <RolePlay key={key} dialogue={dialogue} /> : <NotFoundScreen />;
}
