import Bot from "lucide-react-native/icons/bot";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useVoice } from "@/hooks/useVoice";
import { mergeClasses } from "@/lib/class-names";
import type { SpokenItem } from "@/lib/learning/content";

interface VoiceLabelProps {
  item: SpokenItem;
  className?: string;
}

/** Credits the speaker of a recording, or says that the voice is synthetic. */
export function VoiceLabel({ item, className }: VoiceLabelProps) {
  const { t } = useTranslation();
  const { credit } = useVoice(item);
  return (
    <View className={mergeClasses("flex-row items-center gap-1.5", className)}>
      <Icon icon={credit ? MicVocal : Bot} color="mutedForeground" size={14} />
      <Text variant="caption" maxFontSizeMultiplier={1.5} className="shrink text-muted-foreground">
        {credit
          ? t("audio.recordedBy", { speaker: credit.speaker, license: credit.license })
          : t("audio.syntheticVoice")}
      </Text>
    </View>
  );
}
