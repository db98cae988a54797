import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { useIsQueued } from "@/hooks/useWriteQueue";

/** Marks the activity or follow-up with `id` until the server has it. */
export function QueuedBadge({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return useIsQueued(id) && <Badge icon="cloud-upload-outline" label={t("offline.queued")} />;
}
