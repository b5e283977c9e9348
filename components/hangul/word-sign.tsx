import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Soup from "lucide-react-native/icons/soup";
import TrainFront from "lucide-react-native/icons/train-front";
import type { ComponentType } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { KoreanText } from "@/components/ui/text";

const SIGN_TEXT_PROPS = { size: 34, weight: "bold", maxFontSizeMultiplier: 1.1 } as const;

interface SignProps {
  text: string;
}

function StationSign({ text }: SignProps) {
  return (
    <View className="-mx-4 items-center justify-center self-stretch">
      <View className="absolute h-7 w-full items-end justify-center bg-primary px-1">
        <Icon icon={ChevronsRight} color="primaryForeground" />
      </View>
      <View className="flex-row items-center gap-2 rounded-full border-[6px] border-primary bg-white py-3 pl-3 pr-6">
        <View className="rounded-full bg-primary p-2">
          <Icon icon={TrainFront} color="primaryForeground" size={22} />
        </View>
        <KoreanText {...SIGN_TEXT_PROPS} className="text-black">
          {text}
        </KoreanText>
      </View>
    </View>
  );
}

function HangingSign({ text }: SignProps) {
  return (
    <View>
      <View className="-mx-3 h-1.5 rounded-full bg-muted-foreground" />
      <View className="mx-8 h-4 border-x-2 border-muted-foreground" />
      <View className="rounded-xl bg-primary p-1.5">
        <View className="min-w-44 items-center rounded-lg border-2 border-primary-foreground px-6 py-2">
          <KoreanText {...SIGN_TEXT_PROPS} className="text-primary-foreground">
            {text}
          </KoreanText>
        </View>
      </View>
    </View>
  );
}

function MenuBoard({ text }: SignProps) {
  return (
    <View className="min-w-56 items-center gap-1 rounded-xl border-[6px] border-warning bg-black px-6 py-3">
      <View className="flex-row items-center gap-2">
        <View className="h-px w-10 bg-star" />
        <Icon icon={Soup} color="star" size={24} />
        <View className="h-px w-10 bg-star" />
      </View>
      <KoreanText {...SIGN_TEXT_PROPS} className="text-white">
        {text}
      </KoreanText>
    </View>
  );
}

const SIGNS: Record<string, ComponentType<SignProps>> = {
  "game-stations": StationSign,
  "game-menu": MenuBoard,
};

interface WordSignProps extends SignProps {
  groupId: string;
}

/** Draws a word of the reading game on the kind of sign where it appears. */
export function WordSign({ groupId, text }: WordSignProps) {
  const Sign = SIGNS[groupId] ?? HangingSign;
  return <Sign text={text} />;
}
