import { useEffect } from "react";

import { CallOutcomeSheet } from "@/components/calls/CallOutcomeSheet";
import { UploadSheet } from "@/components/documents/UploadSheet";
import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import { useBackgroundSync } from "@/hooks/useBackgroundSync";
import { useProfileSync } from "@/hooks/useProfile";
import { useReminders } from "@/hooks/useReminders";
import type { FileService } from "@/lib/device/types";
import { recoverPhoto } from "@/lib/documents/pickFiles";
import { prepareFiles } from "@/lib/documents/prepareFile";
import { type ExternalTask, takeInterruptedTask } from "@/lib/stores/externalTaskStore";
import { openSheet } from "@/lib/stores/sheetStore";

/** Runs what must go on behind every screen while a member is signed in. */
export function MemberTasks(): null {
  const { files, crashReporter } = useServices().device;
  const memberId = useMember().id;
  useBackgroundSync();
  useProfileSync();
  useReminders();

  useEffect(() => {
    const task = takeInterruptedTask(memberId);
    if (task) resumeTask(files, task).catch(crashReporter.reportError);
  }, [files, crashReporter, memberId]);

  return null;
}

async function resumeTask(files: FileService, task: ExternalTask): Promise<void> {
  if (task.kind === "call") {
    openSheet(<CallOutcomeSheet application={task.application} followUpId={task.followUpId} />);
    return;
  }
  const { preparedFiles, refusedFiles } = await prepareFiles(files, await recoverPhoto());
  openSheet(
    <UploadSheet
      application={task.application}
      initialType={task.documentType}
      initialFiles={{ preparedFiles: [...task.earlierFiles, ...preparedFiles], refusedFiles }}
    />,
  );
}
