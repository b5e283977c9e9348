import Gift from "lucide-react-native/icons/gift";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";

const NOTES = [
  { name: "free", icon: Gift },
  { name: "privacy", icon: ShieldCheck },
  { name: "translations", icon: Languages },
  { name: "facts", icon: Info },
] as const;

export function AboutNotes() {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayoutSize();
  return (
    <ListGroup>
      {NOTES.map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3 p-4">
          {!isSingleColumn && <Icon icon={icon} color="primary" />}
          <Text className="flex-1">{t(`profile.about.notes.${name}`)}</Text>
        </View>
      ))}
    </ListGroup>
  );
}
