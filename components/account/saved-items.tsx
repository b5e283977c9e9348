import { type Href, router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Bookmark from "lucide-react-native/icons/bookmark";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Route from "lucide-react-native/icons/route";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import type { LocalCollection } from "@/lib/sync/collection";
import { replica } from "@/stores/sync-replica";

const ROWS = [
  { name: "trips", icon: Route, href: "/trips" },
  { name: "taxiCards", icon: CarTaxiFront, href: "/taxi" },
  { name: "bookmarks", icon: Bookmark, href: "/bookmarks" },
  { name: "favoritePhrases", icon: MessagesSquare, href: "/phrases/favorites" },
] as const;

interface SavedRowProps {
  title: string;
  icon: LucideIcon;
  href: Href;
  collection: LocalCollection;
}

function SavedRow({ title, icon, href, collection }: SavedRowProps) {
  const { t } = useTranslation();
  const count = Object.keys(
    useSyncExternalStore(collection.subscribe, collection.getRecords),
  ).length;
  const subtitle = count === 0 ? t("account.saved.none") : t("account.saved.count", { count });
  return (
    <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => router.navigate(href)} />
  );
}

export function SavedItems() {
  const { t } = useTranslation();
  return (
    <Section title={t("account.saved.title")}>
      <ListGroup>
        {ROWS.map(({ name, ...row }) => {
          const collection = replica.collections.get(name);
          const title = t(`account.saved.collections.${name}`);
          return (
            collection && <SavedRow key={name} title={title} collection={collection} {...row} />
          );
        })}
      </ListGroup>
    </Section>
  );
}
