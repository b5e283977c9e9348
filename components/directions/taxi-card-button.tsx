import { useRouter } from "expo-router";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/button";
import { buildTaxiCardHref, type Destination } from "@/lib/directions/destination";

interface TaxiCardButtonProps extends Pick<ButtonProps, "variant" | "size" | "layoutClassName"> {
  destination: Destination;
  /** Lets an enclosing sheet close, since it would cover the next screen. */
  onNavigate?: () => void;
}

export function TaxiCardButton({ destination, onNavigate, ...props }: TaxiCardButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();

  function openTaxiCard(): void {
    onNavigate?.();
    router.push(buildTaxiCardHref(destination));
  }

  return (
    <Button
      variant="soft"
      icon={CarTaxiFront}
      label={t("map.taxiCard")}
      onPress={openTaxiCard}
      {...props}
    />
  );
}
