import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAccountApiClient } from "@/hooks/useApiClient";
import { useSessionStore } from "@/stores/session";
import { DeleteAccountRow } from "./delete-account-row";
import { SignOutRow } from "./sign-out-row";

export function AccountSection() {
  const { t } = useTranslation();
  const account = useSessionStore((state) => state.account);
  const accountApi = useAccountApiClient();
  if (!account) return null;
  return (
    <Section title={t("account.title")}>
      <ListGroup>
        <SignOutRow />
        {accountApi && <DeleteAccountRow accountApi={accountApi} />}
      </ListGroup>
    </Section>
  );
}
