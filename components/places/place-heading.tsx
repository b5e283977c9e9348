import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { PlaceDetail } from "@/lib/places/types";
import { KoreanNameActions } from "./korean-name-actions";
import { OpenStateLabel } from "./open-state-label";
import { PlaceRatings } from "./place-ratings";
import { PlaceSubtitle } from "./place-subtitle";

interface PlaceHeadingProps {
  place: PlaceDetail;
}

export function PlaceHeading({ place }: PlaceHeadingProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="title" size={26}>
        {place.name}
      </Text>
      <View className="-my-2.5 flex-row items-center">
        <PlaceSubtitle place={place} variant="body" hasCategory />
        <KoreanNameActions nameKo={place.nameKo} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        {!place.isArchived && <OpenStateLabel state={place.openState} />}
        <PlaceRatings place={place} />
      </View>
      {place.isArchived && <Notice tone="warning" message={t("places.archived")} />}
      <Text className="mt-1">{place.summary}</Text>
    </View>
  );
}
