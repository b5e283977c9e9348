import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { Cover } from "@/components/covers/cover";
import { mergeClasses } from "@/lib/class-names";
import type { CoverArt } from "@/lib/covers/cover-art";

const FADE_DURATION_MS = 200;

const styles = StyleSheet.create({ hidden: { opacity: 0 } });

interface PlaceImageProps extends ViewProps {
  art: CoverArt;
  photoUrl?: string | null;
}

/** A vector cover, with the photo on top once it has loaded. */
export function PlaceImage({ art, photoUrl, className, ...props }: PlaceImageProps) {
  // A recycled list row keeps its state, so the state names the photo that it applies to.
  const [opaquePhotoUrl, setOpaquePhotoUrl] = useState<string>();
  const updateAfterFade = useDebouncedCallback(setOpaquePhotoUrl, FADE_DURATION_MS);
  // A cover left under a dark photo shows as a light fringe on the antialiased corners.
  const isCoverHidden = Boolean(photoUrl) && photoUrl === opaquePhotoUrl;
  return (
    <View
      aria-hidden
      className={mergeClasses("overflow-hidden rounded-button bg-muted", className)}
      {...props}
    >
      <View style={[StyleSheet.absoluteFill, isCoverHidden && styles.hidden]}>
        <Cover art={art} />
      </View>
      {photoUrl ? (
        <Image
          alt=""
          source={photoUrl}
          recyclingKey={photoUrl}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
          onLoad={() => updateAfterFade(photoUrl)}
          onError={() => updateAfterFade(undefined)}
        />
      ) : null}
    </View>
  );
}
