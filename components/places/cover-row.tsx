import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useThumbnailSize } from "@/hooks/useThumbnailSize";
import type { CoverArt } from "@/lib/covers/cover-art";
import { PlaceImage } from "./place-image";

interface CoverRowProps {
  art: CoverArt;
  photoUrl?: string | null;
  title: string;
  onPress: () => void;
  children: ReactNode;
}

/** One item of a list of places or collections. */
export function CoverRow({ art, photoUrl, title, onPress, children }: CoverRowProps) {
  const { isSingleColumn } = useLayoutSize();
  const thumbnailSize = useThumbnailSize();
  return (
    <Touchable
      className={isSingleColumn ? "flex-row items-start gap-3" : "flex-row items-center gap-3"}
      onPress={onPress}
    >
      <PlaceImage art={art} photoUrl={photoUrl} style={thumbnailSize} />
      <View className="flex-1 gap-0.5">
        <Text variant="header" size={16} maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}
