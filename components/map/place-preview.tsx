import { useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { PlaceRow } from "@/components/places/place-row";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { IconButton } from "@/components/ui/icon-button";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePlace } from "@/hooks/usePlace";
import { getPlaceCover } from "@/lib/covers/cover-art";
import { DestinationActions } from "./destination-actions";

const styles = StyleSheet.create({ preview: { flexShrink: 1, gap: 8, pointerEvents: "box-none" } });

interface PlacePreviewProps {
  placeId: string;
  onClose: () => void;
}

function PreviewContent({ placeId }: Pick<PlacePreviewProps, "placeId">) {
  const { data: place, error, isFetching, refetch } = usePlace(placeId);
  if (place) {
    return (
      <>
        <PlaceRow place={place} art={getPlaceCover(place)} />
        <View className="flex-row flex-wrap gap-2">
          <DestinationActions destination={{ ...place, placeId }} />
        </View>
      </>
    );
  }
  if (error && !isFetching) return <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <SkeletonGroup className="gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-[104px] w-[104px] rounded-button" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-4 w-4/5" />
          <Skeleton className="h-3 w-3/5" />
        </View>
      </View>
      <Skeleton className="h-[52px] rounded-button" />
    </SkeletonGroup>
  );
}

export function PlacePreview({ placeId, onClose }: PlacePreviewProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // Offline, the map and its preview are mounted but hidden.
  const isOnline = useIsOnline();
  useHardwareBack(isFocused && isOnline, onClose);
  return (
    <Animated.View entering={FadeInDown} style={styles.preview}>
      <IconButton
        variant="card"
        layoutClassName="self-end"
        className="border border-border"
        icon={X}
        label={t("common.close")}
        onPress={onClose}
      />
      <Card aria-live="polite" className="shrink overflow-hidden p-0">
        <ScrollView alwaysBounceVertical={false} className="grow-0">
          <View className="gap-3 p-3">
            <PreviewContent placeId={placeId} />
          </View>
        </ScrollView>
      </Card>
    </Animated.View>
  );
}
