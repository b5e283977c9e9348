import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CATEGORY_ICONS } from "@/components/places/category-icons";
import { Icon } from "@/components/ui/icon";
import { Text, type TextProps } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/useThemeColors";
import { mergeClasses } from "@/lib/class-names";
import { LABEL_FONT_SIZE, MAX_LABEL_LINE_COUNT } from "@/lib/map/label-size";
import { getMarkerFrame, type MarkerLabel, PIN_SIZE } from "@/lib/map/marker-layout";
import { CATEGORY_COLORS } from "@/lib/map/marker-palette";
import type { Category } from "@/lib/places/categories";

const MAX_BADGE_COUNT = 99;

// A marker is a bitmap of a fixed size, which scaled text would overflow.
function MarkerText(props: TextProps) {
  return <Text allowFontScaling={false} weight="semibold" size={LABEL_FONT_SIZE} {...props} />;
}

function LabelPointer({ isAbovePin }: Pick<MarkerLabel, "isAbovePin">) {
  return (
    <View
      className={mergeClasses(
        "absolute h-2 w-2 self-center border-border bg-card",
        isAbovePin ? "-bottom-[5px] border-b border-r" : "-top-[5px] border-l border-t",
      )}
      style={{ transform: [{ rotate: "45deg" }] }}
    />
  );
}

interface LabeledPinProps {
  label: MarkerLabel | null;
  isSelected?: boolean;
  children: ReactNode;
}

function LabeledPin({ label, isSelected = false, children }: LabeledPinProps) {
  return (
    <View
      className={mergeClasses("items-center", label?.isAbovePin && "flex-col-reverse")}
      style={getMarkerFrame(label).size}
    >
      <View className="items-center justify-center" style={{ width: PIN_SIZE, height: PIN_SIZE }}>
        {children}
      </View>
      {label !== null && (
        <View
          className={mergeClasses(
            "max-w-full rounded-lg border px-1.5 py-0.5",
            isSelected ? "border-inverse bg-inverse" : "border-border bg-card",
          )}
        >
          {!isSelected && <LabelPointer isAbovePin={label.isAbovePin} />}
          <MarkerText
            numberOfLines={MAX_LABEL_LINE_COUNT}
            className={mergeClasses("text-center", isSelected && "text-inverse-foreground")}
          >
            {label.text}
          </MarkerText>
        </View>
      )}
    </View>
  );
}

interface PlacePinProps extends Omit<LabeledPinProps, "children"> {
  category: Category;
  /** The number of other places in the cluster. */
  otherCount: number;
}

export function PlacePin({ category, otherCount, ...props }: PlacePinProps) {
  return (
    <LabeledPin {...props}>
      <View
        className={mergeClasses(
          "items-center justify-center rounded-full border-2 border-white",
          props.isSelected ? "h-11 w-11" : "h-8 w-8",
        )}
        style={{ backgroundColor: CATEGORY_COLORS[category] }}
      >
        <Icon icon={CATEGORY_ICONS[category]} color="white" size={props.isSelected ? 22 : 16} />
      </View>
      {otherCount > 0 && (
        <View className="absolute right-0 top-0 rounded-full bg-inverse px-1">
          <MarkerText language="en" size={10} className="text-inverse-foreground">
            {otherCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : `+${otherCount}`}
          </MarkerText>
        </View>
      )}
    </LabeledPin>
  );
}

interface StopPinProps extends Pick<LabeledPinProps, "label"> {
  number: number;
}

export function StopPin({ number, label }: StopPinProps) {
  return (
    <LabeledPin label={label}>
      <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-card bg-primary">
        <MarkerText language="en" weight="bold" size={13} className="text-primary-foreground">
          {number}
        </MarkerText>
      </View>
    </LabeledPin>
  );
}

/** The distance in points from the top of `DroppedPin` to its tip. */
export const DROPPED_PIN_TIP_Y = 40;

export function DroppedPin() {
  const colors = useThemeColors();
  return <MapPin size={PIN_SIZE} color={colors.card} fill={colors.danger} strokeWidth={1.5} />;
}
