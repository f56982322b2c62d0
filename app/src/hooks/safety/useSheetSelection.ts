import { useState } from 'react';

/** The state of a sheet that opens for one selection, which it keeps while the sheet closes. */
export function useSheetSelection<Selection>(initialSelection: Selection) {
  const [selection, setSelection] = useState(initialSelection);
  const [isOpen, setIsOpen] = useState(false);
  return {
    selection,
    isOpen,
    open(nextSelection: Selection) {
      setSelection(nextSelection);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
