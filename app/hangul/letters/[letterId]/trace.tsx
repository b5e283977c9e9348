import { LetterTracing } from "@/components/hangul/letter-tracing";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";

export default function TraceScreen() {
  const letter = useRouteItem("letterId", useLearningContent().letters);
  return letter ? <LetterTracing key={letter.id} letter={letter} /> : <NotFoundScreen />;
}
