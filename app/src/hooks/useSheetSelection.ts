import { useCallback, useState } from 'react';

/** The state of a sheet that opens for one selection, which it keeps while the sheet closes. */
export function useSheetSelection<Selection>(initialSelection: Selection) {
  const [selection, setSelection] = useState(initialSelection);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback((nextSelection: Selection) => {
    setSelection(nextSelection);
    setIsOpen(true);
  }, []);
  return { selection, isOpen, open: openSheet, close: () => setIsOpen(false) };
}
