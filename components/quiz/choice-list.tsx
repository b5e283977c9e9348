import { cva } from "class-variance-authority";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { playHaptic } from "@/lib/haptics";
import type { Choice } from "@/lib/learning/quiz";
import { CHOICE_STATUS_CLASSES, type ChoiceStatus, ChoiceStatusIcon } from "./choice-status";

type ChoiceLayout = "list" | "grid";

const KOREAN_FONT_SIZES = { list: 19, grid: 34 };
// Larger scales break a long romanized word, or three syllables in a grid, at a width of 320 pt.
const MAX_FONT_SCALE = 1.7;
const MAX_KOREAN_GRID_FONT_SCALE = 1.2;

const getChoiceClasses = cva("flex-row items-center gap-3 rounded-card border-2 py-2", {
  variants: {
    status: CHOICE_STATUS_CLASSES,
    layout: { list: "min-h-14 px-4", grid: "min-h-[72px] px-2" },
  },
});

interface ChoiceButtonProps {
  choice: Choice;
  status: ChoiceStatus;
  layout: ChoiceLayout;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceButton({ choice, status, layout, isSelected, onPress }: ChoiceButtonProps) {
  const { t } = useTranslation();
  const { label, caption, isKorean } = choice;
  const isGrid = layout === "grid";
  const latinFontSize = isGrid ? 22 : 16;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={status === "neutral" ? undefined : t(`learn.quiz.choices.${status}`, { label })}
      accessibilityLanguage={isKorean && status === "neutral" ? "ko" : undefined}
      layoutClassName={isGrid ? "grow basis-2/5" : undefined}
      className={getChoiceClasses({ status, layout })}
      onPress={onPress}
    >
      <View className={isGrid ? "flex-1 items-center" : "flex-1"}>
        <Text
          variant="label"
          language={isKorean ? "ko" : undefined}
          size={isKorean ? KOREAN_FONT_SIZES[layout] : latinFontSize}
          maxFontSizeMultiplier={isGrid && isKorean ? MAX_KOREAN_GRID_FONT_SCALE : MAX_FONT_SCALE}
        >
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" className="text-muted-foreground">
            {caption}
          </Text>
        ) : null}
      </View>
      {status !== "neutral" && (
        <View className={isGrid ? "absolute right-1 top-1" : undefined}>
          <ChoiceStatusIcon status={status} size={isGrid ? 16 : undefined} />
        </View>
      )}
    </Touchable>
  );
}

interface ChoiceListProps<Item extends Choice> {
  choices: Item[];
  /** The list ignores presses while a choice is selected. */
  selectedId: string | null;
  onSelect: (choice: Item) => void;
  /** `grid` has two columns, for labels of up to three characters. Must not change while mounted. */
  layout?: ChoiceLayout;
  /** Whether an incorrect selection also marks the correct choices. */
  revealsAnswer?: boolean;
}

export function ChoiceList<Item extends Choice>({
  choices,
  selectedId,
  onSelect,
  layout = "list",
  revealsAnswer = true,
}: ChoiceListProps<Item>) {
  const { t } = useTranslation();

  function getStatus({ id, isCorrect }: Item): ChoiceStatus {
    if (id === selectedId) return isCorrect ? "correct" : "incorrect";
    return selectedId !== null && revealsAnswer && isCorrect ? "correct" : "neutral";
  }

  function selectChoice(choice: Item): void {
    if (selectedId !== null) return;
    playHaptic(choice.isCorrect ? "success" : "error");
    onSelect(choice);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t("learn.quiz.answers")}
      className={layout === "grid" ? "flex-row flex-wrap gap-3" : "gap-2"}
    >
      {choices.map((choice) => (
        <ChoiceButton
          key={choice.id}
          choice={choice}
          status={getStatus(choice)}
          layout={layout}
          isSelected={choice.id === selectedId}
          onPress={() => selectChoice(choice)}
        />
      ))}
    </View>
  );
}
