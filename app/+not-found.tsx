import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useSessionStore } from "@/lib/stores/sessionStore";

export default function NotFoundScreen(): ReactNode {
  const member = useSessionStore((state) => state.member);
  return <Redirect href={member ? "/" : "/sign-in"} />;
}
