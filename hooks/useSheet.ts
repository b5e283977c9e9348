import { useState } from "react";

export interface SheetState {
  open: () => void;
  /** Spread onto a `Sheet`. */
  props: { isOpen: boolean; onClose: () => void };
}

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  return { open: () => setIsOpen(true), props: { isOpen, onClose: () => setIsOpen(false) } };
}
