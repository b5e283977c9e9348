import { useTranslation } from "react-i18next";
import { CourseProgressCard } from "@/components/learn/course-progress";
import { ActivityCard } from "@/components/practice/activity-card";
import { ReviewCard } from "@/components/practice/review-card";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { ACTIVITY_IDS } from "@/lib/practice/activities";

export default function PracticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("learn.areas.practice.title")} />
      <ScreenScroll>
        <ReviewCard />
        <Section title={t("practice.activitiesTitle")}>
          {ACTIVITY_IDS.map((id) => (
            <ActivityCard key={id} activityId={id} />
          ))}
        </Section>
        <CourseProgressCard track="phrases" />
      </ScreenScroll>
    </Screen>
  );
}
