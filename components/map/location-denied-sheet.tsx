import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Sheet } from "@/components/ui/sheet";
import { useAdapters } from "@/hooks/useAdapters";
import type { SheetState } from "@/hooks/useSheet";

export function LocationDeniedSheet(props: SheetState["props"]) {
  const { t } = useTranslation();
  const { links } = useAdapters();

  function openSettings(): void {
    props.onClose();
    links.openSettings();
  }

  return (
    <Sheet title={t("map.myLocation")} {...props}>
      <EmptyState
        picture="location"
        title={t("map.location.deniedTitle")}
        message={t("map.location.deniedMessage")}
        action={{ icon: Settings, label: t("common.openSettings"), onPress: openSettings }}
      />
    </Sheet>
  );
}
