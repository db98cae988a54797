import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { MemberProvider } from "@/context/MemberContext";

import { STACK_OPTIONS } from "./stackOptions";

export function MemberStack(): ReactNode {
  return (
    <MemberProvider>
      <Stack screenOptions={STACK_OPTIONS} />
    </MemberProvider>
  );
}
