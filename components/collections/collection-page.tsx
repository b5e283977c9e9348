import type { ReactNode } from "react";
import { View } from "react-native";
import { CoverPage } from "@/components/places/cover-page";
import { Text } from "@/components/ui/text";
import type { CollectionPreview } from "@/lib/collections/previews";

interface CollectionPageProps {
  preview: CollectionPreview;
  /** Follows the preview's caption: the best season, or the time needed. */
  extraCaption: string;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

export function CollectionPage({
  preview,
  extraCaption,
  onRefresh,
  children,
}: CollectionPageProps) {
  return (
    <CoverPage title={preview.title} art={preview.art} onRefresh={onRefresh}>
      <View className="gap-1">
        <Text role="heading" variant="title" size={26}>
          {preview.title}
        </Text>
        <Text variant="caption" weight="semibold" className="text-primary">
          {[preview.caption, extraCaption].join(" · ")}
        </Text>
        <Text className="mt-2">{preview.guide}</Text>
      </View>
      {children}
    </CoverPage>
  );
}
