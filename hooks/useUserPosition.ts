import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Coordinates } from "@/lib/platform/location";
import { showToast } from "@/stores/toast";
import { useAdapters } from "./useAdapters";

const QUERY_KEY = ["user-position"];

interface LocateCallbacks {
  onLocated: (position: Coordinates) => void;
  onDenied: () => void;
}

interface UserPosition {
  position: Coordinates | null;
  isLocating: boolean;
  /** Requests the permission if needed. Nothing else in this hook shows a prompt. */
  locateUser: () => void;
}

export function useUserPosition({ onLocated, onDenied }: LocateCallbacks): UserPosition {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: () => location.getPosition() });
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await location.requestPermission())) return onDenied();
      const position = await location.getPosition();
      if (!position) return showToast({ message: t("map.location.noFix") });
      queryClient.setQueryData(QUERY_KEY, position);
      onLocated(position);
    },
  });
  return { position: data ?? null, isLocating: isPending, locateUser: () => mutate() };
}
