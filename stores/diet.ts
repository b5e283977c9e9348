import { z } from "zod";
import { createPersistedStore } from "./persistence";

/** Health and religious information, so it stays on the device and is never synced. */
export const useDietStore = createPersistedStore(
  {
    scope: "device",
    name: "diet",
    version: 1,
    schema: z.object({ selectedIds: z.array(z.string()) }),
  },
  { selectedIds: [] },
);

export function toggleDietItem(itemId: string): void {
  useDietStore.setState(({ selectedIds }) => ({
    selectedIds: selectedIds.includes(itemId)
      ? selectedIds.filter((id) => id !== itemId)
      : [...selectedIds, itemId],
  }));
}
