import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useAdapters } from "@/hooks/useAdapters";
import { usePlanErrorToast } from "@/hooks/usePlanErrorToast";
import { usePlanner } from "@/hooks/usePlanner";
import { useUserPosition } from "@/hooks/useUserPosition";
import type { Region } from "@/lib/places/regions";

interface LocationOfferProps {
  region: Region;
}

/** The only control of the planner that requests the location permission, beside the reason. */
export function LocationOffer({ region }: LocationOfferProps) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);
  const { replanDraft, isPending } = usePlanner(usePlanErrorToast());
  const { locateUser, isLocating } = useUserPosition({
    onLocated: () => replanDraft(0),
    onDenied: () => setIsDenied(true),
  });

  function openSettings(): void {
    // The offer must be back when the user returns with the permission.
    setIsDenied(false);
    links.openSettings();
  }

  if (isDenied) {
    return (
      <Notice
        tone="warning"
        icon={MapPinOff}
        message={t("plans.location.denied", { region: t(`places.regions.${region}`) })}
      >
        <Button size="small" label={t("common.openSettings")} onPress={openSettings} />
      </Notice>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon={LocateFixed}
        title={t("plans.location.title")}
        subtitle={t("plans.location.reason")}
        disabled={isLocating || isPending}
        onPress={locateUser}
      />
    </ListGroup>
  );
}
