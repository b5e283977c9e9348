import { useRouter } from "expo-router";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { useTranslation } from "react-i18next";
import { DirectionsButton } from "@/components/directions/directions-button";
import { AddToTripButton } from "@/components/trips/add-to-trip-button";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import type { PlaceDetail } from "@/lib/places/types";

interface PlaceActionsProps {
  place: PlaceDetail;
}

export function PlaceActions({ place }: PlaceActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <BottomBar className="flex-wrap">
      <Button
        variant="soft"
        icon={CarTaxiFront}
        label={t("places.taxi")}
        layoutClassName="grow"
        className="px-3"
        onPress={() => router.push({ pathname: "/taxi/new", params: { placeId: place.id } })}
      />
      <AddToTripButton place={place} layoutClassName="grow" />
      <DirectionsButton destination={{ ...place, placeId: place.id }} layoutClassName="grow-[3]" />
    </BottomBar>
  );
}
