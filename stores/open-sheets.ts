import { create } from "zustand";

export const useOpenSheetsStore = create<{ sheetCount: number }>(() => ({ sheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetsStore.setState(({ sheetCount }) => ({ sheetCount: sheetCount + 1 }));
  return () => useOpenSheetsStore.setState(({ sheetCount }) => ({ sheetCount: sheetCount - 1 }));
}
