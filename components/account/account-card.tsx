import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconBadge } from "@/components/ui/icon-badge";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useSessionStore } from "@/stores/session";
import { openSignInPrompt } from "@/stores/sign-in-prompt";
import { ConflictNotice } from "./conflict-notice";
import { SyncProblemNotice } from "./sync-problem-notice";
import { SyncStatus } from "./sync-status";

function GuestCard() {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayoutSize();
  return (
    <Card className="gap-4">
      <View className="flex-row gap-3">
        {!isSingleColumn && <IconBadge icon={CloudUpload} />}
        <View className="flex-1 gap-0.5">
          <Text variant="header">{t("account.guest.title")}</Text>
          <Text variant="caption" className="text-muted-foreground">
            {t("account.guest.message")}
          </Text>
        </View>
      </View>
      <Button label={t("account.signIn.action")} onPress={() => openSignInPrompt()} />
    </Card>
  );
}

export function AccountCard() {
  const account = useSessionStore((state) => state.account);
  const { isCompact } = useLayoutSize();
  if (!account) return <GuestCard />;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        {!isCompact && (
          <View
            aria-hidden
            className="h-12 w-12 items-center justify-center rounded-full bg-primary"
          >
            <Text variant="section" allowFontScaling={false} className="text-primary-foreground">
              {account.email.charAt(0).toUpperCase()}
            </Text>
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="label" maxFontSizeMultiplier={1.5}>
            {account.email}
          </Text>
          <SyncStatus />
        </View>
      </View>
      <SyncProblemNotice />
      <ConflictNotice collection="trips" />
      <ConflictNotice collection="taxiCards" />
    </Card>
  );
}
