import { useState } from "react";

import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import type { DocumentType } from "@/lib/api/types";
import type { LocalFile } from "@/lib/device/types";
import { pickDocuments, pickGalleryImages, takePhoto } from "@/lib/documents/pickFiles";
import { type PreparationResult, prepareFiles } from "@/lib/documents/prepareFile";
import { runExternalTask } from "@/lib/stores/externalTaskStore";
import type { ApplicationReference } from "@/lib/stores/writeQueueStore";

import { type Action, useAction } from "./useAction";

interface FileSelection extends PreparationResult {
  isCameraDenied: boolean;
  addition: Action<"camera" | "gallery" | "files">;
  removeFile(id: string): void;
}

/** Collects the files of one upload from the camera, the gallery and the file picker. */
export function useFileSelection(
  application: ApplicationReference,
  documentType: DocumentType,
  initialFiles: PreparationResult,
): FileSelection {
  const { device } = useServices();
  const memberId = useMember().id;
  const [preparedFiles, setPreparedFiles] = useState(initialFiles.preparedFiles);
  const [refusedFiles, setRefusedFiles] = useState(initialFiles.refusedFiles);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function takePhotoIfPermitted(): Promise<LocalFile[]> {
    const isGranted = await device.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? takePhoto() : [];
  }

  const pickers = {
    camera: takePhotoIfPermitted,
    gallery: pickGalleryImages,
    files: pickDocuments,
  };
  const addition = useAction(async (source: keyof typeof pickers) => {
    setIsCameraDenied(false);
    const pickedFiles = await runExternalTask(
      { kind: "picker", memberId, application, documentType, earlierFiles: preparedFiles },
      pickers[source],
    );
    const result = await prepareFiles(device.files, pickedFiles);
    setPreparedFiles((files) => [...files, ...result.preparedFiles]);
    setRefusedFiles(result.refusedFiles);
  });

  return {
    preparedFiles,
    refusedFiles,
    isCameraDenied,
    addition,
    removeFile: (id) => setPreparedFiles((files) => files.filter((file) => file.id !== id)),
  };
}
