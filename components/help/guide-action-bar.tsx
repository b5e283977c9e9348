import { useRouter } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { useTranslation } from "react-i18next";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";

const ACTIONS = [
  {
    guideIds: ["guide-airport", "guide-taxi"],
    href: "/taxi",
    labelKey: "taxi.title",
    icon: CarTaxiFront,
  },
  { guideIds: ["guide-bus"], href: "/alarm", labelKey: "alarm.title", icon: BellRing },
] as const;

interface GuideActionBarProps {
  guideId: string;
}

/** Opens the feature that the guide's text recommends, if there is one. */
export function GuideActionBar({ guideId }: GuideActionBarProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const action = ACTIONS.find(({ guideIds }) => guideIds.some((id) => id === guideId));
  if (!action) return null;
  return (
    <BottomBar>
      <Button
        icon={action.icon}
        label={t(action.labelKey)}
        layoutClassName="flex-1"
        onPress={() => router.push(action.href)}
      />
    </BottomBar>
  );
}
