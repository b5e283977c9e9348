import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { getErrorCause } from "@/lib/api/error-cause";
import { Button } from "./button";
import { Notice } from "./notice";

interface ErrorNoticeProps {
  error: unknown;
  onRetry: () => void;
}

/** The error of one part of a screen or sheet. ErrorState fills a whole screen. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice icon={CloudOff} message={t(`common.errors.${getErrorCause(error)}.message`)}>
      <Button size="small" icon={RotateCw} label={t("common.retry")} onPress={onRetry} />
    </Notice>
  );
}
