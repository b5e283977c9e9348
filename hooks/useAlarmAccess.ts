import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { type AlarmAccess, getAlarmAccess } from "@/lib/alarm/access";
import { useAdapters } from "./useAdapters";

/** Reads the alarm's permissions, and again on each return from the system settings. */
export function useAlarmAccess(): UseQueryResult<AlarmAccess> {
  const adapters = useAdapters();
  return useQuery({
    queryKey: ["alarm-access"],
    queryFn: () => getAlarmAccess(adapters),
    staleTime: 0,
    gcTime: 0,
  });
}
