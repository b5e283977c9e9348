import { View } from "react-native";
import { KoreanText, Text } from "@/components/ui/text";

interface StopNameProps {
  stop: { name: string; nameKo: string };
  isMuted?: boolean;
}

/** A stop's name above its Korean name, which is what the signs show. It fills a flex row. */
export function StopName({ stop, isMuted = false }: StopNameProps) {
  return (
    <View className="min-w-0 shrink grow">
      <Text variant="label" className={isMuted ? "text-muted-foreground" : "text-foreground"}>
        {stop.name}
      </Text>
      {stop.nameKo !== stop.name && (
        <KoreanText variant="caption" className="text-muted-foreground">
          {stop.nameKo}
        </KoreanText>
      )}
    </View>
  );
}
