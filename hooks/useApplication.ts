import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { hasStatus } from "@/lib/api/ApiError";
import * as api from "@/lib/api/applications";
import type { Application, ApplicationRow, Schemas } from "@/lib/api/types";
import { findCachedRow } from "@/lib/offline/cachedRows";
import { TRANSIENT_QUERY_OPTIONS } from "@/lib/query/queryClient";
import { queryKeys } from "@/lib/query/queryKeys";
import { type ApplicationValues, getChangedValues } from "@/lib/validation/applicationForm";

export interface ApplicationData {
  query: UseQueryResult<Application>;
  /** The application, or its pipeline row while it loads and when it was never opened online. */
  row: ApplicationRow | undefined;
  /** Whether it was deleted, or reassigned out of the member's sight. */
  isGone: boolean;
}

export function useApplication(id: string): ApplicationData {
  const { client, queryClient } = useServices();
  const query = useQuery({
    queryKey: queryKeys.detail(id),
    queryFn: () => api.getApplication(client, id),
  });
  const isGone = hasStatus(query.error, 404);
  return {
    query,
    isGone,
    row: isGone ? undefined : (query.data ?? findCachedRow(queryClient, id)),
  };
}

/** Returns another open application with `phone`, which is null while the number is incomplete. */
export function useDuplicate(
  phone: string | null,
  ownId: string,
): Schemas["DuplicateApplication"] | undefined {
  const { client } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.duplicates(phone),
    queryFn: phone ? () => api.findDuplicates(client, phone) : skipToken,
    ...TRANSIENT_QUERY_OPTIONS,
  });
  return data?.find(({ applicationId }) => applicationId !== ownId);
}

interface ApplicationWrites {
  createApplication(id: string, values: ApplicationValues): Promise<void>;
  updateApplication(original: Application, values: ApplicationValues): Promise<void>;
  changeStatus(id: string, change: Schemas["StatusChange"]): Promise<void>;
  reassignApplications(applicationIds: string[], assigneeId: string): Promise<void>;
  deleteApplication(id: string): Promise<void>;
}

export function useApplicationWrites(): ApplicationWrites {
  const { client, queryClient, invalidator } = useServices();

  /** Invalidates after a failure too: the response may be lost, or the cached copy outdated. */
  function invalidateAfter<Result>(ids: string[], request: Promise<Result>): Promise<Result> {
    return request.finally(() => ids.forEach(invalidator.invalidateApplication));
  }

  async function storeResponse(id: string, request: Promise<Application>): Promise<Application> {
    const application = await invalidateAfter([id], request);
    queryClient.setQueryData(queryKeys.detail(id), application);
    return application;
  }

  async function updateApplication(
    original: Application,
    values: ApplicationValues,
  ): Promise<void> {
    const changes = getChangedValues(values, original);
    if (Object.keys(changes).length === 0) return;
    await storeResponse(original.id, api.updateApplication(client, original.id, changes));
  }

  return {
    async createApplication(id, values) {
      const stored = await storeResponse(id, api.createApplication(client, { id, ...values }));
      // After a lost response the server returns the first attempt's row, without later corrections.
      await updateApplication(stored, values);
    },
    updateApplication,
    async changeStatus(id, change) {
      await storeResponse(id, api.changeStatus(client, id, change));
    },
    async reassignApplications(applicationIds, assigneeId) {
      await invalidateAfter(
        applicationIds,
        api.reassignApplications(client, { applicationIds, assigneeId }),
      );
    },
    deleteApplication: (id) => invalidateAfter([id], api.deleteApplication(client, id)),
  };
}
