import { View } from "react-native";
import { KoreanText, Text } from "@/components/ui/text";
import help from "@/content/help/help.json";
import { useContentText } from "@/hooks/useContentText";
import { useLanguage } from "@/hooks/useLanguage";
import { useDietStore } from "@/stores/diet";

interface CardLineProps {
  line: { id: string; ko: string };
  size: number;
}

function CardLine({ line, size }: CardLineProps) {
  const getText = useContentText("help");
  const isTranslated = useLanguage() !== "ko";
  return (
    <View className="gap-0.5">
      <KoreanText weight="bold" size={size} className="text-black">
        {line.ko}
      </KoreanText>
      {isTranslated && (
        <Text variant="caption" className="text-black">
          {getText(line.id, "translation") || getText(line.id, "title")}
        </Text>
      )}
    </View>
  );
}

interface DietCardTextProps {
  /** The font size of the Korean, in points. */
  size: number;
}

export function DietCardText({ size }: DietCardTextProps) {
  const selectedIds = useDietStore((state) => state.selectedIds);
  const allergens = help.allergens.filter(({ id }) => selectedIds.includes(id));
  const diets = help.diets.filter(({ id }) => selectedIds.includes(id));
  return (
    <View className="gap-4">
      {allergens.length > 0 && (
        <>
          <CardLine line={help.allergyWarning} size={size} />
          <View className="gap-3 rounded-button bg-taxi p-3.5">
            {allergens.map((line) => (
              <CardLine key={line.id} line={line} size={size} />
            ))}
          </View>
        </>
      )}
      {[...diets, help.dietQuestion].map((line) => (
        <CardLine key={line.id} line={line} size={size} />
      ))}
    </View>
  );
}
