import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import help from "@/content/help/help.json";
import { useAdapters } from "@/hooks/useAdapters";
import { useContentText } from "@/hooks/useContentText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { showToast } from "@/stores/toast";

export function PhoneNumbers() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const getText = useContentText("help");
  const { isSingleColumn } = useLayoutSize();

  async function callNumber(number: string): Promise<void> {
    const isOpened = await links.openUrl(`tel:${number}`);
    if (!isOpened) showToast({ message: t("help.cannotCall", { number }) });
  }

  const services = help.phoneNumbers.map(({ id, number, isEmergency }) => ({
    number,
    isEmergency,
    title: getText(id, "title"),
    summary: getText(id, "summary"),
    controlProps: {
      "aria-label": t("help.call", { number, service: getText(id, "title") }),
      onPress: () => callNumber(number),
    },
  }));

  return (
    <View className="gap-3">
      <View className={isSingleColumn ? "flex-col gap-3" : "flex-row gap-3"}>
        {services
          .filter((service) => service.isEmergency)
          .map(({ number, title, summary, controlProps }) => (
            <View key={number} className={isSingleColumn ? "flex-row" : "flex-1 flex-row"}>
              <Touchable
                layoutClassName="flex-1"
                className="rounded-card bg-danger-soft p-3.5"
                {...controlProps}
              >
                <View className="flex-row items-center justify-between">
                  <Text
                    variant="title"
                    language="en"
                    size={34}
                    maxFontSizeMultiplier={1.3}
                    className="text-danger"
                  >
                    {number}
                  </Text>
                  <Icon icon={Phone} color="danger" size={22} isFilled />
                </View>
                <Text variant="label">{title}</Text>
                <Text variant="caption">{summary}</Text>
              </Touchable>
            </View>
          ))}
      </View>
      <ListGroup>
        {services
          .filter((service) => !service.isEmergency)
          .map(({ number, title, summary, controlProps }) => (
            <ListRow
              key={number}
              icon={Phone}
              title={`${number} · ${title}`}
              subtitle={summary}
              trailing={null}
              {...controlProps}
            />
          ))}
      </ListGroup>
    </View>
  );
}
