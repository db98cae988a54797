import type { ReactNode } from "react";

import { useSheet } from "@/context/SheetContext";

import { ListCard } from "./Card";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuItem {
  title: string;
  icon: IconName;
  iconColor?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

export function MenuSheet({ title, subtitle, items }: MenuSheetProps): ReactNode {
  const { close } = useSheet();

  function selectItem(item: MenuItem): void {
    close();
    item.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <ListCard>
        {items.map((item) => (
          <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
