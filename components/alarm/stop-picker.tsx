import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { StopName } from "@/components/transit/stop-name";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useRiderPosition } from "@/hooks/useRiderPosition";
import { type RideSelection, type StopField, useRideSelection } from "@/hooks/useRideSelection";
import type { Stop } from "@/lib/alarm/ride";
import type { TransitRoute } from "@/lib/alarm/ride-planning";
import { mergeClasses } from "@/lib/class-names";
import type { Coordinates } from "@/lib/platform/location";
import { StartAlarmBar } from "./start-alarm-bar";
import { StopList } from "./stop-list";

interface StopFieldTabProps {
  field: StopField;
  selection: RideSelection;
  onActivate: (field: StopField) => void;
}

function StopFieldTab({ field, selection, onActivate }: StopFieldTabProps) {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayoutSize();
  const stop = selection[field];
  const isActive = selection.activeField === field;
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      className={mergeClasses(
        "min-h-[52px] flex-row items-center gap-x-2 rounded-button border px-3.5 py-1.5",
        isSingleColumn && "flex-wrap",
        isActive ? "border-primary bg-soft" : "border-border bg-card",
      )}
      onPress={() => onActivate(field)}
    >
      <Text
        size={12}
        weight="semibold"
        className={mergeClasses("text-primary", isSingleColumn ? "w-full" : "min-w-[28%]")}
      >
        {t(`alarm.stops.fields.${field}`)}
      </Text>
      {stop ? (
        <StopName stop={stop} />
      ) : (
        <Text className="shrink text-muted-foreground">{t("alarm.stops.choose")}</Text>
      )}
    </Touchable>
  );
}

interface StopPickerProps {
  route: TransitRoute;
  /** Preselects the nearest stop as the destination. */
  destinationPosition: Coordinates | null;
}

export function StopPicker({ route, destinationPosition }: StopPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const isTyping = useIsKeyboardVisible();
  const { position, isLocating, locateUser } = useRiderPosition();
  const selection = useRideSelection(route, {
    boarding: position,
    destination: destinationPosition,
  });

  function activateField(field: StopField): void {
    setQuery("");
    selection.activateField(field);
  }

  function selectStop(stop: Stop): void {
    if (selection.activeField === "boarding") setQuery("");
    selection.selectStop(stop);
    Keyboard.dismiss();
  }

  const header = (
    <View className="gap-3 px-4 py-2">
      {!isTyping && (
        <View role="tablist" className="gap-2">
          <StopFieldTab field="boarding" selection={selection} onActivate={activateField} />
          <StopFieldTab field="destination" selection={selection} onActivate={activateField} />
        </View>
      )}
      {!isTyping && selection.boarding && selection.destination && !selection.ride && (
        <Notice tone="warning" message={t("alarm.stops.noRide")} />
      )}
      <SearchField
        label={t(`alarm.stops.search.${selection.activeField}`)}
        value={query}
        onChange={setQuery}
      />
      {!selection.boarding && !position && (
        <Button
          variant="soft"
          size="small"
          icon={LocateFixed}
          label={t("alarm.stops.locate")}
          isLoading={isLocating}
          onPress={locateUser}
        />
      )}
    </View>
  );
  return (
    <>
      <StopList
        route={route}
        selection={selection}
        query={query}
        header={header}
        onSelect={selectStop}
      />
      {!isTyping && <StartAlarmBar selection={selection} />}
    </>
  );
}
