import { useLocalSearchParams } from "expo-router";
import { FilmedHere } from "@/components/collections/filmed-here";
import { PlacePhrases } from "@/components/phrases/place-phrases";
import { AddressCard } from "@/components/places/address-card";
import { BookmarkButton } from "@/components/places/bookmark-button";
import { CoverPage } from "@/components/places/cover-page";
import { CoverPageBoundary } from "@/components/places/cover-page-boundary";
import { NearbyPlaces } from "@/components/places/nearby-places";
import { PhotoGallery } from "@/components/places/photo-gallery";
import { PlaceActions } from "@/components/places/place-actions";
import { PlaceHeading } from "@/components/places/place-heading";
import { PlaceSources } from "@/components/places/place-sources";
import { PracticalInfo } from "@/components/places/practical-info";
import { WeekHours } from "@/components/places/week-hours";
import { RatingInput } from "@/components/ratings/rating-input";
import { NearestStopCard } from "@/components/transit/nearest-stop-card";
import { usePlace } from "@/hooks/usePlace";
import { getPlaceCover } from "@/lib/covers/cover-art";

export default function PlaceScreen() {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const query = usePlace(placeId);
  return (
    <CoverPageBoundary query={query}>
      {(place) => (
        <>
          <CoverPage
            title={place.name}
            art={getPlaceCover(place)}
            photoUrl={place.coverPhotoUrl}
            actions={<BookmarkButton placeId={place.id} />}
            onRefresh={query.refetch}
          >
            <PlaceHeading place={place} />
            <PracticalInfo place={place} />
            <NearestStopCard place={place} />
            <AddressCard place={place} />
            <RatingInput targetType="place" targetId={place.id} />
            <FilmedHere placeId={place.id} />
            <WeekHours place={place} />
            <PhotoGallery place={place} />
            <PlacePhrases category={place.category} tags={place.tags} />
            <NearbyPlaces places={place.nearby} />
            <PlaceSources sources={place.sources} />
          </CoverPage>
          <PlaceActions place={place} />
        </>
      )}
    </CoverPageBoundary>
  );
}
