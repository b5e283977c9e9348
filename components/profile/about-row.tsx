import { useRouter } from "expo-router";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { ListGroup, ListRow } from "@/components/ui/list-row";

export function AboutRow() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListGroup>
      <ListRow
        icon={Info}
        title={t("profile.about.title")}
        subtitle={t("profile.about.subtitle")}
        onPress={() => router.push("/about")}
      />
    </ListGroup>
  );
}
