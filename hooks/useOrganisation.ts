import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { getOrganisation, updateOrganisation } from "@/lib/api/organisation";
import { queryKeys } from "@/lib/query/queryKeys";

export function useUnattendedDays(): number | undefined {
  const { client } = useServices();
  return useQuery({ queryKey: queryKeys.organisation, queryFn: () => getOrganisation(client) }).data
    ?.unattendedDays;
}

export function useSaveUnattendedDays(): (unattendedDays: number) => Promise<void> {
  const { client, queryClient, invalidator } = useServices();
  return async (unattendedDays) => {
    const organisation = await updateOrganisation(client, { unattendedDays });
    queryClient.setQueryData(queryKeys.organisation, organisation);
    invalidator.invalidateAll();
  };
}
