import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";
import { LetterIllustration } from "./letter-illustration";

interface MnemonicCardProps {
  letterId: string;
}

export function MnemonicCard({ letterId }: MnemonicCardProps) {
  const getText = useContentText("lessons");
  const { isCompact, isSingleColumn } = useLayoutSize();
  return (
    <Card
      className={mergeClasses("items-center gap-3 p-3", isSingleColumn ? "flex-col" : "flex-row")}
    >
      <LetterIllustration letterId={letterId} size={isCompact ? 84 : 104} />
      <View className={isSingleColumn ? "gap-0.5 self-stretch" : "flex-1 gap-0.5"}>
        <Text variant="label">{getText(letterId, "mnemonicTitle")}</Text>
        <Text variant="caption" className="text-muted-foreground">
          {getText(letterId, "mnemonic")}
        </Text>
      </View>
    </Card>
  );
}
