import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MemberProvider } from "@/context/MemberContext";
import { SheetContext } from "@/context/SheetContext";
import { useSheetStore } from "@/lib/stores/sheetStore";

import { Fill } from "./Flex";

/** Renders the open sheets above `children`. Only the top layer takes touches and is read aloud. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const sheets = useSheetStore((state) => state.sheets);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);

  return (
    <>
      <Fill collapsable={false} aria-hidden={topSheet !== undefined}>
        {children}
      </Fill>
      <MemberProvider>
        {sheets.map((sheet) => (
          <View
            key={sheet.id}
            aria-hidden={sheet !== topSheet}
            style={[styles.layer, sheet !== topSheet && styles.inactive]}
          >
            <SheetContext value={sheet}>{sheet.element}</SheetContext>
          </View>
        ))}
      </MemberProvider>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  // A closing sheet absorbs the second tap of a double tap.
  inactive: { pointerEvents: "box-only" },
});
