import { useRouter } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Mic from "lucide-react-native/icons/mic";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useTranslation } from "react-i18next";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { useDueItems } from "@/hooks/useDueItems";

const AREAS = [
  { name: "hangul", icon: PencilLine },
  { name: "phrases", icon: MessagesSquare },
  { name: "practice", icon: Mic },
] as const;

export function LearningAreas() {
  const { t } = useTranslation();
  const router = useRouter();
  const dueCount = useDueItems().length;
  return (
    <ListGroup>
      {dueCount > 0 && (
        <ListRow
          icon={CalendarCheck}
          title={t("learn.review.title")}
          subtitle={t("learn.review.due", { count: dueCount })}
          onPress={() => router.push("/practice/review")}
        />
      )}
      {AREAS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`learn.areas.${name}.title`)}
          subtitle={t(`learn.areas.${name}.summary`)}
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </ListGroup>
  );
}
