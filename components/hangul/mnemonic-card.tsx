import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { LetterIllustration } from "./letter-illustration";

interface MnemonicCardProps {
  letterId: string;
}

export function MnemonicCard({ letterId }: MnemonicCardProps) {
  const getText = useContentText("lessons");
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <LetterIllustration letterId={letterId} size={104} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{getText(letterId, "mnemonicTitle")}</Text>
        <Text variant="caption" className="text-muted-foreground">
          {getText(letterId, "mnemonic")}
        </Text>
      </View>
    </Card>
  );
}
