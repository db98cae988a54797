import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import * as api from "@/lib/api/organisation";
import type { CatalogEntry, CatalogKind, Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/query/queryKeys";
import { storeListItem } from "@/lib/query/storeListItem";

/** Returns the lenders or the loan types, inactive ones included. */
export function useCatalog(kind: CatalogKind): UseQueryResult<CatalogEntry[]> {
  const { client } = useServices();
  return useQuery({
    queryKey: queryKeys.catalog(kind),
    queryFn: () => api.listCatalogEntries(client, kind),
  });
}

interface CatalogWrites {
  createEntry(id: string, name: string): Promise<CatalogEntry>;
  updateEntry(id: string, changes: Schemas["CatalogEntryUpdate"]): Promise<CatalogEntry>;
}

export function useCatalogWrites(kind: CatalogKind): CatalogWrites {
  const services = useServices();

  function storeEntry(entry: CatalogEntry): CatalogEntry {
    storeListItem(services, queryKeys.catalog(kind), entry);
    return entry;
  }

  function updateEntry(id: string, changes: Schemas["CatalogEntryUpdate"]): Promise<CatalogEntry> {
    return api.updateCatalogEntry(services.client, kind, id, changes).then(storeEntry);
  }

  async function createEntry(id: string, name: string): Promise<CatalogEntry> {
    const entry = await api.createCatalogEntry(services.client, kind, { id, name });
    // After a lost response the server returns the first attempt's row, without later corrections.
    return entry.name === name ? storeEntry(entry) : updateEntry(id, { name });
  }

  return { createEntry, updateEntry };
}
