import { useRouter } from "expo-router";
import { View } from "react-native";
import { PlaceImage } from "@/components/places/place-image";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { CollectionPreview } from "@/lib/collections/previews";

export function CollectionRow({ href, art, title, caption, guide }: CollectionPreview) {
  const router = useRouter();
  const { isSingleColumn } = useLayoutSize();
  return (
    <Touchable className="flex-row items-center gap-3" onPress={() => router.push(href)}>
      <PlaceImage art={art} className={isSingleColumn ? "h-14 w-14" : "h-[104px] w-[104px]"} />
      <View className="flex-1 gap-0.5">
        <Text variant="header" size={16}>
          {title}
        </Text>
        <Text variant="caption" weight="semibold" className="text-primary">
          {caption}
        </Text>
        <Text variant="caption" numberOfLines={2} className="text-muted-foreground">
          {guide}
        </Text>
      </View>
    </Touchable>
  );
}
