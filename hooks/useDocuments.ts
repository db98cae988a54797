import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useShallow } from "zustand/shallow";

import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import { deleteDocument, listDocuments } from "@/lib/api/documents";
import type { StoredDocument } from "@/lib/api/types";
import { queryKeys } from "@/lib/query/queryKeys";
import { type PendingUpload, useUploadStore } from "@/lib/stores/uploadStore";

export function useDocuments(applicationId: string): UseQueryResult<StoredDocument[]> {
  const { client } = useServices();
  return useQuery({
    queryKey: queryKeys.documents(applicationId),
    queryFn: () => listDocuments(client, applicationId),
  });
}

/** Returns the member's unsent uploads: all of them, or those of one application. */
export function usePendingUploads(applicationId?: string): PendingUpload[] {
  const member = useMember();
  return useUploadStore(
    useShallow(({ uploads }) =>
      uploads.filter(
        (upload) =>
          upload.memberId === member.id &&
          (!applicationId || upload.applicationId === applicationId),
      ),
    ),
  );
}

export function useDeleteDocument(): (document: StoredDocument) => Promise<void> {
  const { client, queryClient, invalidator } = useServices();
  return async ({ id, applicationId }) => {
    await deleteDocument(client, id).finally(() =>
      invalidator.invalidateApplication(applicationId),
    );
    queryClient.setQueryData<StoredDocument[]>(queryKeys.documents(applicationId), (documents) =>
      documents?.filter((document) => document.id !== id),
    );
  };
}
