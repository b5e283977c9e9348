import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import help from "@/content/help/help.json";
import { useCallNumber } from "@/hooks/useCallNumber";
import { useContentText } from "@/hooks/useContentText";
import { useLayoutSize } from "@/hooks/useLayoutSize";

interface ServiceProps {
  service: (typeof help.phoneNumbers)[number];
}

function useServiceControl({ id, number }: ServiceProps["service"]) {
  const { t } = useTranslation();
  const getText = useContentText("help");
  const callNumber = useCallNumber();
  const title = getText(id, "title");
  const summary = getText(id, "summary");
  const controlProps = {
    "aria-label": t("help.call", { number, service: title }),
    accessibilityHint: summary,
    onPress: () => callNumber(number),
  };
  return { title, summary, controlProps };
}

function EmergencyTile({ service }: ServiceProps) {
  const { title, summary, controlProps } = useServiceControl(service);
  return (
    <Touchable
      layoutClassName="flex-1"
      className="rounded-card bg-danger-soft p-3.5"
      {...controlProps}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="title" language="en" size={34} className="text-danger">
          {service.number}
        </Text>
        <Icon icon={Phone} color="danger" size={22} isFilled />
      </View>
      <Text variant="label">{title}</Text>
      <Text variant="caption">{summary}</Text>
    </Touchable>
  );
}

function ServiceRow({ service }: ServiceProps) {
  const { title, summary, controlProps } = useServiceControl(service);
  return (
    <ListRow
      icon={Phone}
      title={`${service.number} · ${title}`}
      subtitle={summary}
      trailing={null}
      {...controlProps}
    />
  );
}

export function TravelHelpRow() {
  const service = help.phoneNumbers.find(({ id }) => id === "number-travel");
  return service ? <ServiceRow service={service} /> : null;
}

export function PhoneNumbers() {
  const { isSingleColumn } = useLayoutSize();
  const emergencyServices = help.phoneNumbers.filter(({ isEmergency }) => isEmergency);
  const otherServices = help.phoneNumbers.filter(({ isEmergency }) => !isEmergency);
  return (
    <View className="gap-3">
      <View className={isSingleColumn ? "flex-col gap-3" : "flex-row gap-3"}>
        {emergencyServices.map((service) => (
          <View key={service.id} className={isSingleColumn ? "flex-row" : "flex-1 flex-row"}>
            <EmergencyTile service={service} />
          </View>
        ))}
      </View>
      <ListGroup>
        {otherServices.map((service) => (
          <ServiceRow key={service.id} service={service} />
        ))}
      </ListGroup>
    </View>
  );
}
