import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { durationsMs } from "@/constants/theme";

export interface SheetEntry {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

/** The stack of bottom sheets, which `SheetHost` renders above the navigator. */
export const useSheetStore = create<{ sheets: SheetEntry[] }>(() => ({ sheets: [] }));

let nextSheetId = 0;

/** Opens `element`, a component that renders a `Sheet`. Its props are fixed from here on. */
export function openSheet(element: ReactElement): void {
  const { sheets } = useSheetStore.getState();
  const topSheet = sheets.at(-1);
  const isDoubleTap = topSheet?.element.type === element.type && !topSheet.isClosing;
  if (isDoubleTap) return;
  Keyboard.dismiss();
  useSheetStore.setState({ sheets: [...sheets, { id: nextSheetId++, element, isClosing: false }] });
}

export function closeSheet(id: number): void {
  Keyboard.dismiss();
  useSheetStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
  }));
  setTimeout(() => {
    useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
  }, durationsMs.short);
}

export function removeAllSheets(): void {
  useSheetStore.setState({ sheets: [] });
}
