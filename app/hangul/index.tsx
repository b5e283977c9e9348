import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ReadingOverview } from "@/components/hangul/reading-overview";
import { UnitCard } from "@/components/hangul/unit-card";
import { CourseProgress } from "@/components/learn/course-progress";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useLearningContent } from "@/hooks/useLearningContent";

const TRACKS = ["letters", "reading"] as const;

export default function HangulScreen() {
  const { t } = useTranslation();
  const { units } = useLearningContent();
  const [track, setTrack] = useState<(typeof TRACKS)[number]>("letters");
  const title = t("learn.areas.hangul.title");
  return (
    <Screen>
      <ScreenHeader title={title} />
      <View className="px-4 pb-2">
        <SegmentedControl
          label={title}
          options={TRACKS.map((value) => ({ value, label: t(`hangul.tracks.${value}`) }))}
          value={track}
          onChange={setTrack}
        />
      </View>
      <ScreenScroll key={track}>
        <CourseProgress track={track} />
        {track === "letters" ? (
          units.map((unit) => <UnitCard key={unit.id} unit={unit} />)
        ) : (
          <ReadingOverview />
        )}
      </ScreenScroll>
    </Screen>
  );
}
