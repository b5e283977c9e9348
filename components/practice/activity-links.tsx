import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Carousel } from "@/components/ui/carousel";
import { useLearningContent } from "@/hooks/useLearningContent";
import { ACTIVITY_IDS, getActivityPath } from "@/lib/practice/activities";
import { findDialogue } from "@/lib/practice/role-play";
import { ACTIVITY_ICONS } from "./activity-icons";

interface ActivityLinksProps {
  setId: string;
}

export function ActivityLinks({ setId }: ActivityLinksProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const dialogue = findDialogue(useLearningContent().dialogues, setId);
  return (
    <Carousel className="gap-2 py-1">
      {ACTIVITY_IDS.filter((id) => id !== "role-play" || dialogue).map((id) => (
        <Button
          key={id}
          variant="soft"
          size="small"
          icon={ACTIVITY_ICONS[id]}
          label={t(`practice.activities.${id}.title`)}
          onPress={() => router.push(getActivityPath(id, setId))}
        />
      ))}
    </Carousel>
  );
}
