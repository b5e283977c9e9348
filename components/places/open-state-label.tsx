import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import { describeOpenState } from "@/lib/places/open-state";
import type { OpenState } from "@/lib/places/types";

const TONE_CLASSES = {
  success: "text-success",
  warning: "text-warning",
  muted: "text-muted-foreground",
};

interface OpenStateLabelProps {
  state: OpenState;
}

export function OpenStateLabel({ state }: OpenStateLabelProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const description = describeOpenState(state, useNow(), { t, formatDate });
  if (!description) return null;
  return (
    <Text variant="caption" weight="semibold" className={TONE_CLASSES[description.tone]}>
      {description.text}
    </Text>
  );
}
