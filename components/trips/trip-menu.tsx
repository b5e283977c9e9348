import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarMinus from "lucide-react-native/icons/calendar-minus";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useGoBack } from "@/hooks/useGoBack";
import { useShareTrip } from "@/hooks/useShareTrip";
import { useSheet } from "@/hooks/useSheet";
import { addDay, removeDay } from "@/lib/trips/edit-days";
import { MAX_TRIP_DAYS } from "@/lib/trips/trip";
import { getTripTitle } from "@/lib/trips/wording";
import { deleteTrip, editTrip } from "@/stores/trip-edits";
import { DatesSheet } from "./dates-sheet";
import type { DayProps } from "./day-props";
import { RenameSheet } from "./rename-sheet";

interface TripMenuProps extends Omit<DayProps, "timeline"> {
  onSelectDay: (dayIndex: number) => void;
}

export function TripMenu({ trip, dayIndex, onSelectDay }: TripMenuProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const shareTrip = useShareTrip(trip);
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const datesSheet = useSheet();
  const dayNumber = dayIndex + 1;

  function appendDay(): void {
    editTrip(trip.id, addDay);
    onSelectDay(trip.days.length);
  }

  function removeSelectedDay(): void {
    editTrip(
      trip.id,
      (current) => removeDay(current, dayIndex),
      t("trips.menu.dayRemoved", { number: dayNumber }),
    );
  }

  function handleDelete(): void {
    menuSheet.props.onClose();
    goBack();
    deleteTrip(trip, t("trips.menu.deleted", { title: getTripTitle(trip, t) }));
  }

  function renderRow(icon: LucideIcon, title: string, action: () => void): ReactElement {
    function handlePress(): void {
      menuSheet.props.onClose();
      action();
    }
    return <ListRow icon={icon} title={title} trailing={null} onPress={handlePress} />;
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t("trips.menu.title")} onPress={menuSheet.open} />
      <Sheet title={t("trips.menu.title")} {...menuSheet.props}>
        <ListGroup>
          {renderRow(Pencil, t("trips.menu.rename"), renameSheet.open)}
          {renderRow(CalendarDays, t("trips.dates.title"), datesSheet.open)}
          {trip.days.length < MAX_TRIP_DAYS &&
            renderRow(CalendarPlus, t("trips.menu.addDay"), appendDay)}
          {trip.days.length > 1 &&
            renderRow(
              CalendarMinus,
              t("trips.menu.removeDay", { number: dayNumber }),
              removeSelectedDay,
            )}
          {renderRow(Share, t("trips.share"), shareTrip)}
        </ListGroup>
        <Button
          variant="danger"
          haptic="warning"
          icon={Trash}
          label={t("trips.menu.delete")}
          onPress={handleDelete}
        />
      </Sheet>
      <RenameSheet trip={trip} {...renameSheet.props} />
      <DatesSheet trip={trip} {...datesSheet.props} />
    </>
  );
}
