import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/useNow";
import { useCodeRequest } from "@/hooks/useSignIn";
import type { SentCode } from "@/stores/sign-in-prompt";

const RESEND_DELAY_MS = 30_000;
const TICK_INTERVAL_MS = 1_000;

interface ResendButtonProps {
  sentCode: SentCode;
}

export function ResendButton({ sentCode }: ResendButtonProps) {
  const { t } = useTranslation();
  const request = useCodeRequest();
  const remainingMs = sentCode.sentAtMs + RESEND_DELAY_MS - useNow(TICK_INTERVAL_MS);
  const resendCode = (): void => request.mutate(sentCode.email);

  if (remainingMs > 0) {
    return (
      <View className="min-h-11 justify-center">
        <Text variant="caption" className="text-center text-muted-foreground">
          {t("account.signIn.resendIn", { seconds: Math.ceil(remainingMs / 1000) })}
        </Text>
      </View>
    );
  }
  if (request.error) return <ErrorNotice error={request.error} onRetry={resendCode} />;
  return (
    <Button
      variant="ghost"
      size="small"
      label={t("account.signIn.resend")}
      isLoading={request.isPending}
      onPress={resendCode}
    />
  );
}
