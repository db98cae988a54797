import { createContext, use, useEffect } from "react";

import { closeSheet, type SheetEntry } from "@/lib/stores/sheetStore";

export const SheetContext = createContext<SheetEntry | null>(null);

/** Gives a component that was passed to `openSheet` control of its own sheet. */
export function useSheet(): { isClosing: boolean; close: () => void } {
  const entry = use(SheetContext);
  if (!entry) throw new Error("useSheet was called outside an element passed to openSheet");
  return { isClosing: entry.isClosing, close: () => closeSheet(entry.id) };
}

export function useCloseSheetWhen(condition: boolean): void {
  const { close, isClosing } = useSheet();
  useEffect(() => {
    if (condition && !isClosing) close();
  }, [condition, isClosing, close]);
}
