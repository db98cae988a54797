import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { useIsManager } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import * as api from "@/lib/api/members";
import type { Member, Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/query/queryKeys";
import { storeListItem } from "@/lib/query/storeListItem";

/** Returns the team, deactivated members included. For an agent it stays without data. */
export function useMembers(): UseQueryResult<Member[]> {
  const { client } = useServices();
  return useQuery({
    queryKey: queryKeys.members,
    queryFn: () => api.listMembers(client),
    enabled: useIsManager(),
  });
}

interface MemberWrites {
  createMember(values: Schemas["MemberCreate"]): Promise<void>;
  updateMember(id: string, changes: Schemas["MemberUpdate"]): Promise<void>;
}

export function useMemberWrites(): MemberWrites {
  const services = useServices();
  const storeMember = (member: Member) => storeListItem(services, queryKeys.members, member);

  function updateMember(id: string, changes: Schemas["MemberUpdate"]): Promise<void> {
    return api.updateMember(services.client, id, changes).then(storeMember);
  }

  async function createMember(values: Schemas["MemberCreate"]): Promise<void> {
    const member = await api.createMember(services.client, values);
    const { active, phone, name, role } = member;
    if (active && phone === values.phone && name === values.name && role === values.role)
      return storeMember(member);
    // After a lost response the server returns the first attempt's row. Its phone cannot be
    // edited, and a mistyped number must not keep access.
    await updateMember(member.id, { active: false });
    storeMember(await api.createMember(services.client, { ...values, id: randomUUID() }));
  }

  return { createMember, updateMember };
}
