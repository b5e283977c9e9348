import { View } from "react-native";
import { KoreanText, Text } from "@/components/ui/text";
import { MAX_PLACE_NAME_FONT_SCALE } from "@/lib/trips/font-scales";

interface LabeledNameProps {
  label: string;
  name: string;
  nameKo: string;
}

export function LabeledName({ label, name, nameKo }: LabeledNameProps) {
  return (
    <View className="shrink">
      <Text size={12} className="text-muted-foreground">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="label" maxFontSizeMultiplier={MAX_PLACE_NAME_FONT_SCALE} className="shrink">
          {name}
        </Text>
        {name !== nameKo && (
          <KoreanText className="shrink text-muted-foreground">{nameKo}</KoreanText>
        )}
      </View>
    </View>
  );
}
