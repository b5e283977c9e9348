import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useLearningContent } from "@/hooks/useLearningContent";
import { listPlacePhraseIds } from "@/lib/phrases/place-phrases";
import type { PlaceDetail } from "@/lib/places/types";
import { PhraseSection } from "./phrase-section";

export function PlacePhrases({ category, tags }: Pick<PlaceDetail, "category" | "tags">) {
  const { t } = useTranslation();
  const router = useRouter();
  const { phrasesById } = useLearningContent();
  const phrases = listPlacePhraseIds(category, tags).flatMap((id) => phrasesById.get(id) ?? []);
  return (
    <PhraseSection
      title={t("phrases.forPlace")}
      phrases={phrases}
      onSeeAll={() => router.push(`/phrases/${phrases[0]?.situationId}`)}
    />
  );
}
