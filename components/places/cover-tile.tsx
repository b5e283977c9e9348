import { useWindowDimensions, View } from "react-native";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { CoverArt } from "@/lib/covers/cover-art";
import type { Language } from "@/lib/i18n/languages";
import { PlaceImage } from "./place-image";

const TILE_WIDTH = 148;
const MAX_TILE_SCALE = 1.8;
const SKELETON_TILE_KEYS = [1, 2, 3];

interface CoverTileProps {
  art: CoverArt;
  photoUrl?: string | null;
  title: string;
  caption: string;
  captionLanguage?: Language;
  onPress: () => void;
}

/** One item of a carousel of places or collections. */
export function CoverTile({
  art,
  photoUrl,
  title,
  caption,
  captionLanguage,
  onPress,
}: CoverTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ width: TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_TILE_SCALE) }}>
      <Touchable onPress={onPress}>
        <PlaceImage art={art} photoUrl={photoUrl} className="mb-1.5 h-[104px]" />
        <Text variant="label" size={14}>
          {title}
        </Text>
        <Text variant="caption" language={captionLanguage} className="text-muted-foreground">
          {caption}
        </Text>
      </Touchable>
    </View>
  );
}

export function CoverTilesSkeleton() {
  return (
    <SkeletonGroup className="-mr-4 flex-row gap-3 overflow-hidden">
      {SKELETON_TILE_KEYS.map((key) => (
        <View key={key} className="w-[148px] gap-2">
          <Skeleton className="h-[104px] rounded-button" />
          <Skeleton className="h-4 w-4/5" />
          <Skeleton className="h-3 w-2/5" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
