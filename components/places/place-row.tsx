import { useRouter } from "expo-router";
import type { CoverArt } from "@/lib/covers/cover-art";
import type { PlaceSummary } from "@/lib/places/types";
import { CoverRow } from "./cover-row";
import { OpenStateLabel } from "./open-state-label";
import { PlaceRatings } from "./place-ratings";
import { PlaceSubtitle } from "./place-subtitle";

interface PlaceRowProps {
  place: PlaceSummary;
  art: CoverArt;
}

export function PlaceRow({ place, art }: PlaceRowProps) {
  const router = useRouter();
  return (
    <CoverRow
      art={art}
      photoUrl={place.coverPhotoUrl}
      title={place.name}
      onPress={() => router.push(`/places/${place.id}`)}
    >
      <PlaceSubtitle place={place} />
      <OpenStateLabel state={place.openState} />
      <PlaceRatings place={place} />
    </CoverRow>
  );
}
