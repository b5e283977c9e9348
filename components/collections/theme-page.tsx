import Clapperboard from "lucide-react-native/icons/clapperboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlaceRow } from "@/components/places/place-row";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { buildThemePreview } from "@/lib/collections/previews";
import type { ThemeDetail } from "@/lib/collections/types";
import { attachPlaceCovers } from "@/lib/places/covers";
import { CollectionPage } from "./collection-page";

interface ThemePageProps {
  theme: ThemeDetail;
  onRefresh: () => Promise<unknown>;
}

function FilmingLocations({ places, scenes }: Pick<ThemeDetail, "places" | "scenes">) {
  const { t } = useTranslation();
  return (
    <>
      {attachPlaceCovers(places).map(({ place, art }) => (
        <Card key={place.id} className="gap-3 p-3">
          <PlaceRow place={place} art={art} />
          {scenes[place.id] !== undefined && (
            <View className="flex-row items-center gap-2.5 rounded-button bg-soft px-3 py-2.5">
              <Icon icon={Clapperboard} color="primary" size={18} />
              <Text variant="caption" className="flex-1">
                {scenes[place.id]}
              </Text>
            </View>
          )}
        </Card>
      ))}
      <Text variant="caption" className="text-muted-foreground">
        {t("collections.filmingNote")}
      </Text>
    </>
  );
}

export function ThemePage({ theme, onRefresh }: ThemePageProps) {
  const { t } = useTranslation();
  return (
    <CollectionPage
      preview={buildThemePreview(theme, t)}
      extraCaption={t(`collections.bestIn.${theme.season ?? "allYear"}`)}
      onRefresh={onRefresh}
    >
      {theme.kind === "tv" ? (
        <FilmingLocations places={theme.places} scenes={theme.scenes} />
      ) : (
        attachPlaceCovers(theme.places).map((row) => <PlaceRow key={row.place.id} {...row} />)
      )}
    </CollectionPage>
  );
}
