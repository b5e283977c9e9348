import { Image } from "expo-image";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Cover } from "@/components/covers/cover";
import { mergeClasses } from "@/lib/class-names";
import type { CoverArt } from "@/lib/covers/cover-art";

const FADE_DURATION_MS = 200;

interface PlaceImageProps extends ViewProps {
  art: CoverArt;
  photoUrl?: string | null;
}

/** A vector cover, with the photo on top once it has loaded. */
export function PlaceImage({ art, photoUrl, className, ...props }: PlaceImageProps) {
  return (
    <View
      aria-hidden
      className={mergeClasses("overflow-hidden rounded-button", className)}
      {...props}
    >
      <Cover art={art} />
      {photoUrl ? (
        <Image
          alt=""
          source={photoUrl}
          recyclingKey={photoUrl}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
