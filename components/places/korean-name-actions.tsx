import Copy from "lucide-react-native/icons/copy";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { useCopyText } from "@/hooks/useCopyText";
import { useKoreanSpeech } from "@/hooks/useKoreanSpeech";

interface KoreanNameActionsProps {
  nameKo: string;
}

export function KoreanNameActions({ nameKo }: KoreanNameActionsProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { isAvailable, speakText } = useKoreanSpeech();
  return (
    <>
      {isAvailable && (
        <IconButton
          icon={Volume2}
          iconSize={19}
          color="primary"
          label={t("places.speakKoreanName")}
          onPress={() => speakText(nameKo)}
        />
      )}
      <IconButton
        icon={Copy}
        iconSize={17}
        color="primary"
        label={t("places.copyKoreanName")}
        onPress={() => copyText(nameKo)}
      />
    </>
  );
}
