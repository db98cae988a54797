import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ServicesContext } from "@/context/ServicesContext";
import { createAppServices } from "@/lib/appServices";
import type { CrashReporter, DeviceServices } from "@/lib/device/types";
import { loadFonts } from "@/lib/fonts";
import { startNetworkMonitor } from "@/lib/offline/networkMonitor";
import { restoreAppState } from "@/lib/restoreAppState";
import { startClock } from "@/lib/stores/clockStore";
import { useSessionStore } from "@/lib/stores/sessionStore";

import { routeContext } from "./routeContext";

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  apiUrl: string;
  device: DeviceServices;
}

export function AppRoot({ apiUrl, device }: AppRootProps): ReactNode {
  const [services] = useState(() => createAppServices(apiUrl, device));
  const [isReady, setIsReady] = useState(false);

  useEffect(startClock, []);
  useEffect(() => trackCrashMember(services.device.crashReporter), [services]);
  useEffect(() => startNetworkMonitor(services.client), [services]);
  useEffect(() => {
    // The app still opens without its fonts or its cache.
    const tasks = [loadFonts(), restoreAppState(services)].map((task) =>
      task.catch(services.device.crashReporter.reportError),
    );
    void Promise.all(tasks).then(() => setIsReady(true));
  }, [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <StatusBar style="dark" />
            <ExpoRoot context={routeContext} />
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Runs outside the error boundary, which unmounts every route before it reports an error. */
function trackCrashMember(crashReporter: CrashReporter): () => void {
  return useSessionStore.subscribe(({ member }) =>
    crashReporter.setMember(member && { id: member.id, orgId: member.orgId }),
  );
}
