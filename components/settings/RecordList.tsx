import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Caption } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/Card";
import { QueryFallback } from "@/components/ui/QueryFallback";

interface RecordListProps<Item> {
  query: UseQueryResult<Item[]>;
  renderRow: (item: Item) => ReactNode;
}

/** Lists members, lenders or loan types, with the deactivated ones in a card of their own. */
export function RecordList<Item extends { active: boolean }>({
  query,
  renderRow,
}: RecordListProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (!query.data) return <QueryFallback error={query.error} skeletonHeights={[64, 64, 64, 64]} />;

  const activeItems = query.data.filter(({ active }) => active);
  const inactiveItems = query.data.filter(({ active }) => !active);
  return (
    <>
      {activeItems.length > 0 && <ListCard>{activeItems.map(renderRow)}</ListCard>}
      {inactiveItems.length > 0 && (
        <>
          <Caption role="heading" variant="label">
            {t("common.deactivated")}
          </Caption>
          <ListCard>{inactiveItems.map(renderRow)}</ListCard>
        </>
      )}
    </>
  );
}
