import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/sheet";
import { useSessionStore } from "@/stores/session";
import { closeSignInPrompt, setSentCode, useSignInPromptStore } from "@/stores/sign-in-prompt";
import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";

function SignInSteps() {
  const account = useSessionStore((state) => state.account);
  const sentCode = useSignInPromptStore((state) => state.sentCode);
  const [previousEmail, setPreviousEmail] = useState("");

  if (!sentCode)
    return (
      <EmailForm initialEmail={account?.email ?? previousEmail} isRenewal={account !== null} />
    );

  const returnToEmailForm = (): void => {
    setPreviousEmail(sentCode.email);
    setSentCode(null);
  };
  return (
    <CodeForm
      key={sentCode.sentAtMs}
      sentCode={sentCode}
      onChangeEmail={account ? undefined : returnToEmailForm}
    />
  );
}

export function SignInSheet() {
  const { t } = useTranslation();
  const { isOpen, sentCode } = useSignInPromptStore();
  const title = sentCode ? t("account.signIn.codeTitle") : t("account.signIn.title");
  return (
    <Sheet isOpen={isOpen} title={title} onClose={closeSignInPrompt}>
      <SignInSteps />
    </Sheet>
  );
}
