import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { createImport, listImports, previewImport, undoImport } from "@/lib/api/spreadsheets";
import type { ImportOptions, ImportPreview, Schemas } from "@/lib/api/types";
import type { LocalFile } from "@/lib/device/types";
import { pickSpreadsheet } from "@/lib/documents/pickFiles";
import { queryKeys } from "@/lib/query/queryKeys";

import { useAction } from "./useAction";

export interface ImportDraft {
  file: LocalFile;
  /** Only what the manager chose. `preview.options` adds what the server detected. */
  chosenOptions: ImportOptions;
  preview: ImportPreview;
}

interface ImportFlow {
  draft: ImportDraft | null;
  result: Schemas["ImportResult"] | null;
  /** The fraction of the file that has been sent, or null when no request is running. */
  uploadFraction: number | null;
  error: Error | null;
  chooseFile(): void;
  changeOptions(changes: ImportOptions): void;
  importRows(): void;
  clearResult(): void;
}

/** The server keeps nothing between steps, so each request sends the file again. */
export function useImportFlow(): ImportFlow {
  const { client, device, invalidator } = useServices();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [result, setResult] = useState<Schemas["ImportResult"] | null>(null);
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);
  const { run, error } = useAction((step: () => Promise<void>) =>
    step().finally(() => setUploadFraction(null)),
  );

  async function buildForm(file: LocalFile, options: ImportOptions): Promise<FormData> {
    const form = new FormData();
    form.append("options", JSON.stringify(options));
    await device.files.appendFormFile(form, "file", file);
    return form;
  }

  async function loadPreview(file: LocalFile, chosenOptions: ImportOptions): Promise<void> {
    setUploadFraction(0);
    const form = await buildForm(file, chosenOptions);
    setDraft({
      file,
      chosenOptions,
      preview: await previewImport(client, form, setUploadFraction),
    });
    setResult(null);
  }

  async function previewPickedFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (file) await loadPreview(file, {});
  }

  async function importDraft({ file, preview }: ImportDraft): Promise<void> {
    setUploadFraction(0);
    const form = await buildForm(file, preview.options);
    setResult(
      await createImport(client, form, setUploadFraction).finally(invalidator.invalidateAll),
    );
    setDraft(null);
  }

  return {
    draft,
    result,
    uploadFraction,
    error,
    chooseFile: () => run(previewPickedFile),
    changeOptions: (changes) =>
      draft && run(() => loadPreview(draft.file, { ...draft.chosenOptions, ...changes })),
    importRows: () => draft && run(() => importDraft(draft)),
    clearResult: () => setResult(null),
  };
}

export function useRecentImports(): Schemas["ImportSummary"][] {
  const { client } = useServices();
  return useQuery({ queryKey: queryKeys.imports, queryFn: () => listImports(client) }).data ?? [];
}

export function useUndoImport(): (id: string) => Promise<Schemas["ImportUndoResult"]> {
  const { client, invalidator } = useServices();
  return (id) => undoImport(client, id).finally(invalidator.invalidateAll);
}
