import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { getRecordKey, isKeyInCollection } from "@/lib/sync/state";
import { acknowledgeConflicts, useSyncStateStore } from "@/stores/sync-state";

interface ConflictNoticeProps {
  collection: "trips" | "taxiCards";
}

/** Explains the conflict copies in `collection` until the user acknowledges them. */
export function ConflictNotice({ collection }: ConflictNoticeProps) {
  const { t } = useTranslation();
  const hasConflicts = useSyncStateStore(({ conflictKeys }) =>
    conflictKeys.some((key) => isKeyInCollection(key, collection)),
  );
  if (!hasConflicts) return null;
  return (
    <Notice tone="warning" icon={Copy} message={t(`account.conflict.messages.${collection}`)}>
      <Button
        size="small"
        label={t("account.conflict.acknowledge")}
        onPress={() => acknowledgeConflicts(collection)}
      />
    </Notice>
  );
}

interface ConflictLabelProps extends ConflictNoticeProps {
  recordId: string;
}

/** Marks a list row that is a conflict copy. */
export function ConflictLabel(reference: ConflictLabelProps) {
  const { t } = useTranslation();
  const isCopy = useSyncStateStore((state) => state.conflictKeys.includes(getRecordKey(reference)));
  if (!isCopy) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Copy} color="warning" size={14} />
      <Text variant="caption" weight="semibold" className="shrink text-warning">
        {t("account.conflict.label")}
      </Text>
    </View>
  );
}
