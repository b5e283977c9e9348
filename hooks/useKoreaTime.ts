import { getKoreaTime, type KoreaTime } from "@/lib/dates/korea-time";
import { useNow } from "./useNow";

export function useKoreaTime(): KoreaTime {
  return getKoreaTime(useNow());
}
