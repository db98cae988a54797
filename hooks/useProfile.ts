import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import * as api from "@/lib/api/members";
import type { Language } from "@/lib/api/types";
import { TRANSIENT_QUERY_OPTIONS } from "@/lib/query/queryClient";
import { queryKeys } from "@/lib/query/queryKeys";
import { signOut } from "@/lib/session";
import { useSessionStore } from "@/lib/stores/sessionStore";
import { removeAllSheets } from "@/lib/stores/sheetStore";

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Copies the server's profile to the phone, and the phone's language to the server. */
export function useProfileSync(): void {
  const { client, queryClient } = useServices();
  const language = useLanguage();
  const { data: profile, dataUpdatedAt } = useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => api.getProfile(client),
    ...TRANSIENT_QUERY_OPTIONS,
  });

  useEffect(() => {
    const storedMember = useSessionStore.getState().member;
    if (!profile || profile.id !== storedMember?.id) return;
    useSessionStore.setState({ member: profile });
    if (profile.role === storedMember.role) return;
    // The route guards remove the manager's screens, but not the sheets above them.
    if (profile.role === "agent") removeAllSheets();
    // The role decides which applications the cache may hold.
    void queryClient.resetQueries();
  }, [profile, queryClient]);

  useEffect(() => {
    if (!profile || profile.language === language) return;
    // After a failure the next fetch of the profile changes `dataUpdatedAt`, which repeats this.
    const request = api.updateProfile(client, { language });
    void Promise.allSettled([
      request.then((saved) => queryClient.setQueryData(queryKeys.profile, saved)),
    ]);
  }, [client, queryClient, profile, language, dataUpdatedAt]);
}

interface ProfileWrites {
  renameProfile(name: string): Promise<void>;
  leaveOrganisation(): Promise<void>;
}

export function useProfileWrites(): ProfileWrites {
  const services = useServices();
  const member = useMember();
  return {
    async renameProfile(name) {
      const profile = await api.updateProfile(services.client, { name });
      services.queryClient.setQueryData(queryKeys.profile, profile);
      services.invalidator.invalidateAll();
    },
    async leaveOrganisation() {
      await api.leaveOrganisation(services.client);
      await signOut(services, member.id);
    },
  };
}
