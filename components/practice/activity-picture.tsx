import type { ComponentType } from "react";
import { View } from "react-native";
import { Waveform } from "@/components/phrases/waveform";
import { Icon } from "@/components/ui/icon";
import { KoreanText } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import type { ActivityId } from "@/lib/practice/activities";
import { ACTIVITY_ICONS } from "./activity-icons";

const AMPLITUDES = [0.15, 0.4, 0.75, 0.5, 0.9, 0.6, 0.3, 0.65, 0.4, 0.15];

interface WordProps {
  word: string;
  isFilled?: boolean;
  className: string;
}

function Word({ word, isFilled = false, className }: WordProps) {
  return (
    <View className={mergeClasses("px-2 py-0.5", isFilled ? "bg-primary" : "bg-card", className)}>
      <KoreanText
        variant="caption"
        weight="bold"
        allowFontScaling={false}
        className={isFilled ? "text-primary-foreground" : "text-primary"}
      >
        {word}
      </KoreanText>
    </View>
  );
}

function RolePlayPicture() {
  return (
    <View className="gap-1.5">
      <Word word="안녕?" className="self-start rounded-xl rounded-bl-sm" />
      <Word word="안녕!" isFilled className="self-end rounded-xl rounded-br-sm" />
    </View>
  );
}

function ListeningPicture() {
  return (
    <View className="items-center gap-1">
      <Icon icon={ACTIVITY_ICONS.listening} color="primary" size={30} />
      <View className="h-2.5 self-stretch rounded-full bg-card" />
      <View className="h-2.5 self-stretch rounded-full bg-primary" />
    </View>
  );
}

function SentencesPicture() {
  return (
    <View className="items-center gap-1.5">
      <View className="flex-row gap-1">
        <Word word="물" className="rounded-lg" />
        <Word word="좀" className="rounded-lg" />
      </View>
      <Word word="주세요" isFilled className="rounded-lg" />
    </View>
  );
}

function ShadowingPicture() {
  return (
    <View>
      <Waveform amplitudes={AMPLITUDES} color="mutedForeground" />
      <Waveform amplitudes={AMPLITUDES} color="primary" />
    </View>
  );
}

const PICTURES: Record<ActivityId, ComponentType> = {
  "role-play": RolePlayPicture,
  listening: ListeningPicture,
  sentences: SentencesPicture,
  shadowing: ShadowingPicture,
};

interface ActivityPictureProps {
  activityId: ActivityId;
}

export function ActivityPicture({ activityId }: ActivityPictureProps) {
  const Picture = PICTURES[activityId];
  return (
    <View aria-hidden className="h-20 w-20 justify-center rounded-button bg-soft px-2.5">
      <Picture />
    </View>
  );
}
