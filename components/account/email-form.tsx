import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useCodeRequest } from "@/hooks/useSignIn";
import { emailSchema } from "@/lib/account/credentials";
import { hasErrorCode } from "@/lib/api/errors";

const formSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  initialEmail: string;
  /** The device holds an expired session's data, which no other account may receive. */
  isRenewal: boolean;
}

export function EmailForm({ initialEmail, isRenewal }: EmailFormProps) {
  const { t } = useTranslation();
  const request = useCodeRequest();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = form.handleSubmit(({ email }) =>
    request.mutate(email, {
      onError(error) {
        if (!hasErrorCode(error, "invalid_request")) return;
        form.setError("email", { type: "server" });
        request.reset();
      },
    }),
  );
  return (
    <>
      <Text className="text-muted-foreground">
        {isRenewal ? t("account.expired.message") : t("account.signIn.intro")}
      </Text>
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t("account.signIn.email")}
            placeholder="name@example.com"
            error={fieldState.error && t("account.signIn.invalidEmail")}
            value={field.value}
            readOnly={isRenewal}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={field.onChange}
            onSubmitEditing={() => request.isPending || submitForm()}
          />
        )}
      />
      {request.error ? (
        <ErrorNotice error={request.error} onRetry={submitForm} />
      ) : (
        <Button
          label={t("account.signIn.sendCode")}
          isLoading={request.isPending}
          onPress={submitForm}
        />
      )}
      <Text variant="caption" className="text-center text-muted-foreground">
        {isRenewal ? t("account.expired.otherAccount") : t("account.signIn.privacy")}
      </Text>
    </>
  );
}
