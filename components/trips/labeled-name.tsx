import { View } from "react-native";
import { KoreanText, Text } from "@/components/ui/text";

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
        <Text variant="label" className="shrink">
          {name}
        </Text>
        {name !== nameKo && (
          <KoreanText className="shrink text-muted-foreground">{nameKo}</KoreanText>
        )}
      </View>
    </View>
  );
}
