import type { ReactNode } from "react";
import { RefreshControl, useWindowDimensions, View } from "react-native";
import Animated, {
  clamp,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { CoverArt } from "@/lib/covers/cover-art";
import { PlaceImage } from "./place-image";

const COVER_HEIGHT_RATIO = 0.3;
const MIN_COVER_HEIGHT = 170;
const MAX_COVER_HEIGHT = 240;
const HEADER_HEIGHT = 60;

interface CoverPageProps {
  title: string;
  art: CoverArt;
  photoUrl?: string | null;
  actions?: ReactNode;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** The body of a full-bleed screen: a large cover, whose header turns solid as it scrolls away. */
export function CoverPage({ title, art, photoUrl, actions, onRefresh, children }: CoverPageProps) {
  const insets = useSafeAreaInsets();
  const colors = useThemeColors();
  const refreshProps = usePullToRefresh(onRefresh);
  const coverHeight = clamp(
    useWindowDimensions().height * COVER_HEIGHT_RATIO,
    MIN_COVER_HEIGHT,
    MAX_COVER_HEIGHT,
  );
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [coverHeight - 120, coverHeight - 70],
      [0, 1],
      "clamp",
    ),
  }));
  const headerStyle = {
    position: "absolute",
    left: 0,
    right: 0,
    paddingTop: insets.top,
    height: insets.top + HEADER_HEIGHT,
  } as const;

  return (
    <View className="flex-1">
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <PlaceImage
          art={art}
          photoUrl={photoUrl}
          className="rounded-none"
          style={{ height: coverHeight + insets.top }}
        />
        <View className="-mt-5 gap-4 rounded-t-3xl bg-background px-4 pb-6 pt-4">{children}</View>
      </Animated.ScrollView>
      {/* Keeps the status bar legible over a cover or photo of any brightness. */}
      <View
        className="absolute left-0 right-0 bg-background opacity-60"
        style={{ height: insets.top }}
      />
      <Animated.View
        aria-hidden
        style={[headerStyle, { backgroundColor: colors.card, pointerEvents: "none" }, fadeStyle]}
      >
        <View className="flex-1 justify-center border-b border-border px-16">
          <Text
            variant="label"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            {title}
          </Text>
        </View>
      </Animated.View>
      <View className="flex-row items-center justify-between px-4" style={headerStyle}>
        <BackButton variant="card" />
        {actions}
      </View>
    </View>
  );
}
