import { View, type ViewProps } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Touchable, type TouchableProps } from "./touchable";

const CARD_CLASSES = "rounded-card border border-border bg-card p-4";

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: TouchableProps) {
  return <Touchable className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}
