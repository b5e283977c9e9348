import * as Clipboard from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Text } from "@/components/ui/text";
import { FieldError } from "@/components/ui/text-field";
import { useCodeVerification } from "@/hooks/useSignIn";
import { CODE_LENGTH, parseCode } from "@/lib/account/credentials";
import { hasErrorCode } from "@/lib/api/errors";
import type { SentCode } from "@/stores/sign-in-prompt";
import { CodeInput } from "./code-input";
import { ResendButton } from "./resend-button";

interface CodeFormProps {
  sentCode: SentCode;
  onChangeEmail?: () => void;
}

export function CodeForm({ sentCode, onChangeEmail }: CodeFormProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [fieldError, setFieldError] = useState<string>();
  const verification = useCodeVerification(sentCode.email);

  function handleVerificationError(error: Error): void {
    if (!hasErrorCode(error, "invalid_code")) return;
    verification.reset();
    setCode("");
    setFieldError(t("account.signIn.wrongCode"));
  }

  function updateCode(nextCode: string): void {
    if (verification.isPending) return;
    setCode(nextCode);
    setFieldError(undefined);
    if (nextCode.length < CODE_LENGTH) verification.reset();
    else verification.mutate(nextCode, { onError: handleVerificationError });
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = parseCode(await Clipboard.getStringAsync().catch(() => ""));
    if (pastedCode.length === CODE_LENGTH) updateCode(pastedCode);
    else setFieldError(t("account.signIn.nothingToPaste"));
  }

  return (
    <>
      <Text maxFontSizeMultiplier={1.5} className="text-muted-foreground">
        {t("account.signIn.codeSent", { email: sentCode.email })}
      </Text>
      <CodeInput code={code} hasError={fieldError !== undefined} onChange={updateCode} />
      <FieldError message={fieldError} />
      {verification.error ? (
        <ErrorNotice error={verification.error} onRetry={() => updateCode(code)} />
      ) : (
        <Button
          variant="soft"
          icon={ClipboardPaste}
          label={verification.isPending ? t("account.signIn.verifying") : t("account.signIn.paste")}
          isLoading={verification.isPending}
          onPress={pasteCode}
        />
      )}
      <View>
        <ResendButton sentCode={sentCode} />
        {onChangeEmail && (
          <Button
            variant="ghost"
            size="small"
            label={t("account.signIn.changeEmail")}
            onPress={onChangeEmail}
          />
        )}
      </View>
    </>
  );
}
