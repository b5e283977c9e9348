import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { OptionSheet } from "@/components/ui/option-sheet";
import { useSheet } from "@/hooks/useSheet";
import { MAP_APPS } from "@/lib/directions/map-apps";
import { updateMapPreferences, useMapPreferencesStore } from "@/stores/map-preferences";

export function MapAppRow() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const selectedApp = useMapPreferencesStore((state) => state.mapApp);
  return (
    <>
      <ListRow
        icon={Navigation}
        title={t("map.directions.app")}
        subtitle={t(`map.apps.${selectedApp}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t("map.directions.app")}
        options={MAP_APPS.map((app) => ({ value: app, label: t(`map.apps.${app}`) }))}
        value={selectedApp}
        onChange={(mapApp) => updateMapPreferences({ mapApp })}
        {...sheet.props}
      />
    </>
  );
}
