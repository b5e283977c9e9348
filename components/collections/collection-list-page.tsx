import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import type { CollectionPreview } from "@/lib/collections/previews";
import { CollectionRow } from "./collection-row";

export interface CollectionListPageProps {
  title: string;
  sections: { title: string; previews: CollectionPreview[] }[];
  onRefresh: () => Promise<unknown>;
}

function NoCollections() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScreenScroll>
      <EmptyState
        picture="search"
        title={t("collections.emptyTitle")}
        message={t("collections.emptyMessage")}
        action={{
          label: t("places.bookmarks.explore"),
          onPress: () => router.dismissTo("/explore"),
        }}
      />
    </ScreenScroll>
  );
}

function SectionList({ sections, onRefresh }: CollectionListPageProps) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlashList
      data={sections}
      keyExtractor={(section) => section.title}
      renderItem={({ item: section }) => (
        <View className="px-4 pb-5">
          <Section title={section.title}>
            {section.previews.map((preview) => (
              <CollectionRow key={preview.href} {...preview} />
            ))}
          </Section>
        </View>
      )}
      refreshControl={<RefreshControl {...refreshProps} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

export function CollectionListPage(props: CollectionListPageProps) {
  return (
    <Screen>
      <ScreenHeader title={props.title} />
      {props.sections.length > 0 ? <SectionList {...props} /> : <NoCollections />}
    </Screen>
  );
}
