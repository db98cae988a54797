import { createContext, type PropsWithChildren, type ReactNode, use } from "react";

import type { Profile } from "@/lib/api/types";
import { useSessionStore } from "@/lib/stores/sessionStore";

const MemberContext = createContext<Profile | null>(null);

/** Renders its children only while a member is signed in, so that they need no null checks. */
export function MemberProvider({ children }: PropsWithChildren): ReactNode {
  const member = useSessionStore((state) => state.member);
  return member && <MemberContext value={member}>{children}</MemberContext>;
}

export function useMember(): Profile {
  const member = use(MemberContext);
  if (!member) throw new Error("useMember was called outside MemberProvider");
  return member;
}

export function useIsManager(): boolean {
  return useMember().role === "manager";
}
