import { useTranslation } from "react-i18next";
import { CATEGORY_ICONS } from "@/components/places/category-icons";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import type { MapPlace } from "@/lib/map/types";

interface ClusterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  places: MapPlace[];
  onSelect: (placeId: string) => void;
}

/** Lists places that are too close together for any zoom to separate. */
export function ClusterSheet({ places, onSelect, ...sheetProps }: ClusterSheetProps) {
  const { t } = useTranslation();

  function selectPlace(placeId: string): void {
    sheetProps.onClose();
    onSelect(placeId);
  }

  return (
    <Sheet title={t("map.placesHere")} {...sheetProps}>
      <ListGroup>
        {places.map(({ id, name, nameKo, category }) => (
          <ListRow
            key={id}
            icon={CATEGORY_ICONS[category]}
            title={name}
            subtitle={name === nameKo ? undefined : nameKo}
            subtitleLanguage="ko"
            trailing={null}
            onPress={() => selectPlace(id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
