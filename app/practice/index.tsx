import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { CourseProgressCard } from "@/components/learn/course-progress";
import { ACTIVITY_ICONS } from "@/components/practice/activity-icons";
import { ReviewCard } from "@/components/practice/review-card";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { ACTIVITY_IDS } from "@/lib/practice/activities";

export default function PracticeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <ScreenHeader title={t("learn.areas.practice.title")} />
      <ScreenScroll>
        <ReviewCard />
        <Section title={t("practice.activitiesTitle")}>
          <ListGroup>
            {ACTIVITY_IDS.map((id) => (
              <ListRow
                key={id}
                icon={ACTIVITY_ICONS[id]}
                title={t(`practice.activities.${id}.title`)}
                subtitle={t(`practice.activities.${id}.summary`)}
                onPress={() => router.push(`/practice/${id}`)}
              />
            ))}
          </ListGroup>
        </Section>
        <CourseProgressCard track="phrases" />
      </ScreenScroll>
    </Screen>
  );
}
