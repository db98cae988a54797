import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { MemberTasks } from "@/components/layout/MemberTasks";
import { STACK_OPTIONS } from "@/components/layout/stackOptions";
import { SheetHost } from "@/components/ui/SheetHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { MemberProvider } from "@/context/MemberContext";
import { useSessionStore } from "@/lib/stores/sessionStore";

export { CrashScreen as ErrorBoundary } from "@/components/layout/CrashScreen";

export default function RootLayout(): ReactNode {
  const role = useSessionStore((state) => state.member?.role);
  return (
    <>
      <SheetHost>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={role !== undefined}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={role === "manager"}>
            <Stack.Screen name="(manager)" />
          </Stack.Protected>
          <Stack.Protected guard={role === undefined}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </SheetHost>
      <ToastHost />
      <MemberProvider>
        <MemberTasks />
      </MemberProvider>
    </>
  );
}
