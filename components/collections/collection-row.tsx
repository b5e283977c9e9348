import { useRouter } from "expo-router";
import { CoverRow } from "@/components/places/cover-row";
import { Text } from "@/components/ui/text";
import type { CollectionPreview } from "@/lib/collections/previews";

export function CollectionRow({ href, art, title, caption, guide }: CollectionPreview) {
  const router = useRouter();
  return (
    <CoverRow art={art} title={title} onPress={() => router.push(href)}>
      <Text variant="caption" weight="semibold" className="text-primary">
        {caption}
      </Text>
      <Text variant="caption" numberOfLines={2} className="text-muted-foreground">
        {guide}
      </Text>
    </CoverRow>
  );
}
