import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/components/layout/TabBar";
import { useIsManager } from "@/context/MemberContext";

export default function TabsLayout(): ReactNode {
  const isManager = useIsManager();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="due" />
      <Tabs.Protected guard={isManager}>
        <Tabs.Screen name="workload" />
        <Tabs.Screen name="yearly-flow" />
      </Tabs.Protected>
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
