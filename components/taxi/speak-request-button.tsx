import Square from "lucide-react-native/icons/square";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useKoreanSpeech } from "@/hooks/useKoreanSpeech";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useSpokenAudio } from "@/hooks/useSpokenAudio";
import { buildSpokenRequest, type TaxiDestination } from "@/lib/taxi/taxi-card";
import { showToast } from "@/stores/toast";

const FALLBACK_PHRASE_ID = "taxis-go-here";

interface SpeakRequestButtonProps {
  destination: TaxiDestination;
}

export function SpeakRequestButton({ destination }: SpeakRequestButtonProps) {
  const { t } = useTranslation();
  const { isSpeaking, speakText, stopPlayback } = useKoreanSpeech();
  const { playItem } = useSpokenAudio();
  const fallbackPhrase = useLearningContent().phrasesById.get(FALLBACK_PHRASE_ID);

  async function speakRequest(): Promise<void> {
    const result = await speakText(buildSpokenRequest(destination));
    if (result !== "unavailable") return;
    showToast({ message: t("taxi.noVoice") });
    if (fallbackPhrase) playItem(fallbackPhrase);
  }

  return (
    <Button
      icon={isSpeaking ? Square : Volume2}
      label={isSpeaking ? t("audio.stop") : t("taxi.speak")}
      layoutClassName="flex-1"
      onPress={isSpeaking ? stopPlayback : speakRequest}
    />
  );
}
