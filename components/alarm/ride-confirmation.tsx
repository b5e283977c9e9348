import { useMutation } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import CircleCheck from "lucide-react-native/icons/circle-check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListGroup } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { FieldError } from "@/components/ui/text-field";
import { useAdapters } from "@/hooks/useAdapters";
import { useAlarmAccess } from "@/hooks/useAlarmAccess";
import { useIsAlarmRunning } from "@/hooks/useAlarmLifecycle";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { armAndOpenAlarm } from "@/hooks/useStartAlarm";
import { requestAlarmAccess } from "@/lib/alarm/access";
import type { Ride } from "@/lib/alarm/ride";
import { AccessNotices } from "./access-notices";
import { RideSummary } from "./ride-summary";

interface RequirementRowProps {
  icon: LucideIcon;
  permission: "notifications" | "location";
  isGranted: boolean;
}

function RequirementRow({ icon, permission, isGranted }: RequirementRowProps) {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayoutSize();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {!isSingleColumn && <IconBadge icon={icon} />}
      <View className="flex-1">
        <Text variant="label">{t(`alarm.access.${permission}.title`)}</Text>
        <Text variant="caption" className="text-muted-foreground">
          {t(`alarm.access.${permission}.reason`)}
        </Text>
      </View>
      {isGranted && (
        <View accessible role="img" aria-label={t("alarm.access.allowed")}>
          <Icon icon={CircleCheck} color="success" />
        </View>
      )}
    </View>
  );
}

interface RideConfirmationProps {
  ride: Ride;
}

/** Gives the reason for each permission before the system asks for it. */
export function RideConfirmation({ ride }: RideConfirmationProps) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const access = useAlarmAccess();
  const isAlarmRunning = useIsAlarmRunning();
  const start = useMutation({
    async mutationFn() {
      await requestAlarmAccess(adapters);
      await access.refetch();
      return armAndOpenAlarm(ride);
    },
  });
  const hasFailed = start.isError || start.data === false;
  return (
    <>
      <ScreenScroll>
        <AccessNotices hasPrompted={hasFailed} />
        {isAlarmRunning && start.isIdle && <Notice tone="warning" message={t("alarm.replaces")} />}
        <RideSummary ride={ride} />
        <Section title={t("alarm.access.title")}>
          <ListGroup>
            <RequirementRow
              icon={BellRing}
              permission="notifications"
              isGranted={access.data?.notifications === "granted"}
            />
            <RequirementRow
              icon={LocateFixed}
              permission="location"
              isGranted={access.data?.location === "precise"}
            />
          </ListGroup>
        </Section>
      </ScreenScroll>
      <BottomBar className="flex-col">
        {hasFailed && <FieldError message={t("alarm.errors.notStarted")} />}
        <Button
          icon={BellRing}
          label={t("alarm.start")}
          isLoading={start.isPending}
          onPress={() => start.mutate()}
        />
      </BottomBar>
    </>
  );
}
