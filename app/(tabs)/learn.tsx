import { useTranslation } from "react-i18next";
import { ActivityCard } from "@/components/learn/activity-card";
import { ContinueCard } from "@/components/learn/continue-card";
import { CourseProgress } from "@/components/learn/course-progress";
import { LearningAreas } from "@/components/learn/learning-areas";
import { SignCarousel } from "@/components/learn/sign-carousel";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";

export default function LearnScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.learn")} />
      <ScreenScroll>
        <ContinueCard />
        <LearningAreas />
        <SignCarousel />
        <Section title={t("learn.progress.title")}>
          <ActivityCard />
          <Card className="gap-4">
            <CourseProgress track="letters" />
            <CourseProgress track="reading" />
            <CourseProgress track="phrases" />
          </Card>
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
