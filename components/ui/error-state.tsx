import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { getErrorCause } from "@/lib/api/error-cause";
import { EmptyState } from "./empty-state";

const PICTURES = {
  offline: "offline",
  notFound: "not-found",
  rateLimited: "error",
  server: "error",
  unexpected: "error",
} as const;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const cause = getErrorCause(error);
  return (
    <EmptyState
      picture={PICTURES[cause]}
      title={t(`common.errors.${cause}.title`)}
      message={t(`common.errors.${cause}.message`)}
      action={{ label: t("common.retry"), icon: RotateCw, onPress: onRetry }}
    />
  );
}
