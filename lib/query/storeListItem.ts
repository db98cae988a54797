import type { QueryKey } from "@tanstack/react-query";

import type { AppServices } from "@/lib/appServices";

/** Puts a saved member, lender or loan type in its cached list, and refetches what names it. */
export function storeListItem<Item extends { id: string; name: string }>(
  { queryClient, invalidator }: AppServices,
  queryKey: QueryKey,
  item: Item,
): void {
  queryClient.setQueryData<Item[]>(queryKey, (items = []) =>
    [...items.filter(({ id }) => id !== item.id), item].sort((a, b) =>
      a.name.localeCompare(b.name),
    ),
  );
  invalidator.invalidateAll();
}
