import { useRouter } from "expo-router";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { useThemeGroups } from "@/hooks/useCollections";

interface FilmedHereProps {
  placeId: string;
}

/** Links a filming location to its TV trips. */
export function FilmedHere({ placeId }: FilmedHereProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const tvTrips = useThemeGroups()
    .tvTripGroups.flatMap((group) => group.themes)
    .filter((theme) => theme.placeIds.includes(placeId));
  if (tvTrips.length === 0) return null;
  return (
    <Section title={t("collections.filmedHere")}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {tvTrips.map(({ id, title }) => (
          <Chip
            key={id}
            icon={Clapperboard}
            label={title}
            onPress={() => router.push(`/collections/${id}`)}
          />
        ))}
      </View>
    </Section>
  );
}
