import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { Icon } from "@/components/ui/icon";

export const CHOICE_STATUS_CLASSES = {
  neutral: "border-border bg-card",
  correct: "border-success bg-success-soft",
  incorrect: "border-danger bg-danger-soft",
};

export type ChoiceStatus = keyof typeof CHOICE_STATUS_CLASSES;

interface ChoiceStatusIconProps {
  status: Exclude<ChoiceStatus, "neutral">;
  /** In points. */
  size?: number;
}

export function ChoiceStatusIcon({ status, size }: ChoiceStatusIconProps) {
  return status === "correct" ? (
    <Icon icon={CircleCheck} color="success" size={size} />
  ) : (
    <Icon icon={CircleX} color="danger" size={size} />
  );
}
