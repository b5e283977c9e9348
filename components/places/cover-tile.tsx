import { useWindowDimensions, View } from "react-native";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { CoverArt } from "@/lib/covers/cover-art";
import type { Language } from "@/lib/i18n/languages";
import { PlaceImage } from "./place-image";

const TILE_WIDTH = 148;
// Leaves part of the third tile in view on a 320 pt screen.
const COMPACT_TILE_WIDTH = 132;
const MAX_TILE_SCALE = 1.8;
const SKELETON_TILE_KEYS = [1, 2, 3];

interface CoverTileProps {
  art: CoverArt;
  photoUrl?: string | null;
  title: string;
  caption: string;
  captionLanguage?: Language;
  /** A short text on the picture, such as a distance. */
  badge?: string;
  onPress: () => void;
}

function useTileWidth(): number {
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useLayoutSize();
  if (fontScale > 1) return TILE_WIDTH * Math.min(fontScale, MAX_TILE_SCALE);
  return isCompact ? COMPACT_TILE_WIDTH : TILE_WIDTH;
}

/** One item of a carousel of places or collections. */
export function CoverTile({
  art,
  photoUrl,
  title,
  caption,
  captionLanguage,
  badge,
  onPress,
}: CoverTileProps) {
  const width = useTileWidth();
  return (
    <View style={{ width }}>
      <Touchable onPress={onPress}>
        <PlaceImage art={art} photoUrl={photoUrl} className="mb-1.5 h-[104px]" />
        <Text variant="label" size={14}>
          {title}
        </Text>
        <Text variant="caption" language={captionLanguage} className="text-muted-foreground">
          {caption}
        </Text>
        {badge !== undefined && (
          <View className="absolute left-1.5 top-1.5 rounded-full bg-card px-2 py-0.5">
            <Text size={12} weight="semibold">
              {badge}
            </Text>
          </View>
        )}
      </Touchable>
    </View>
  );
}

export function CoverTilesSkeleton() {
  const width = useTileWidth();
  return (
    <SkeletonGroup className="-mr-4 flex-row gap-3 overflow-hidden">
      {SKELETON_TILE_KEYS.map((key) => (
        <View key={key} className="gap-2" style={{ width }}>
          <Skeleton className="h-[104px] rounded-button" />
          <Skeleton className="h-4 w-4/5" />
          <Skeleton className="h-3 w-2/5" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
