import { useEffect } from "react";

import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import { startUploads } from "@/lib/documents/uploadRunner";
import { startQueueReplay } from "@/lib/offline/replayQueue";
import { startLiveEvents } from "@/lib/query/liveEvents";
import { startCachePersistence } from "@/lib/query/persistence";

/** Runs the signed-in member's cache persistence, write queue, uploads and live events. */
export function useBackgroundSync(): void {
  const services = useServices();
  const memberId = useMember().id;

  useEffect(() => startCachePersistence(services.queryClient, memberId), [services, memberId]);
  useEffect(() => startQueueReplay(services, memberId), [services, memberId]);
  useEffect(() => startUploads(services, memberId), [services, memberId]);
  useEffect(() => startLiveEvents(services), [services, memberId]);
}
