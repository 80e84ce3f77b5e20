import { useCallback, useState } from 'react';

interface SheetState {
  openSheet: () => void;
  closeSheet: () => void;
  /** Spread these on the sheet. */
  sheetProps: { isOpen: boolean; onClose: () => void };
}

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const closeSheet = useCallback(() => setIsOpen(false), []);
  return { openSheet, closeSheet, sheetProps: { isOpen, onClose: closeSheet } };
}
