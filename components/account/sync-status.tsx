import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useSyncPhase } from "@/hooks/useSyncPhase";
import { useSyncStateStore } from "@/stores/sync-state";

const PHASE_ICONS = { synced: CloudCheck, syncing: RefreshCw, paused: CloudOff };

export function SyncStatus() {
  const { t } = useTranslation();
  const phase = useSyncPhase();
  const unsentCount = useSyncStateStore((state) => state.queue.length);
  return (
    <View aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon
        icon={PHASE_ICONS[phase]}
        color={phase === "synced" ? "success" : "mutedForeground"}
        size={15}
      />
      <Text variant="caption" className="flex-1 text-muted-foreground">
        {phase === "paused" && unsentCount > 0
          ? t("account.sync.unsent", { count: unsentCount })
          : t(`account.sync.phases.${phase}`)}
      </Text>
    </View>
  );
}
