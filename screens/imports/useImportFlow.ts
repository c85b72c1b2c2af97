import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";

import { showErrorToast } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { runExternalActivity } from "../../services/externalActivity";
import { sendImportFile, storeImportFile } from "../../store/thunks/importThunks";
import type { ImportOptions, ImportReport, ImportTarget } from "../../types/imports";

export interface ImportFile {
  name: string;
  sizeBytes: number;
  options: ImportOptions;
}

type ImportStep =
  | { name: "start"; error?: unknown }
  | { name: "sending"; file: ImportFile; sentBytes: number; isDryRun: boolean }
  | { name: "preview" | "result"; file: ImportFile; report: ImportReport };

interface SendOptions {
  isDryRun: boolean;
  /** The file has replaced the one in the preview. */
  isNewFile?: boolean;
}

interface ImportFlow {
  step: ImportStep;
  pickFile(): void;
  previewFile(file: ImportFile): void;
  importFile(file: ImportFile): void;
}

export function useImportFlow(target: ImportTarget): ImportFlow {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({ name: "start" });

  async function sendFile(
    file: ImportFile,
    { isDryRun, isNewFile = false }: SendOptions,
  ): Promise<void> {
    const onProgress = (sentBytes: number): void =>
      setStep((current) => (current.name === "sending" ? { ...current, sentBytes } : current));
    setStep({ name: "sending", file, sentBytes: 0, isDryRun });
    try {
      const report = await dispatch(
        sendImportFile({ target, options: file.options, isDryRun, onProgress }),
      );
      setStep({ name: isDryRun ? "preview" : "result", file, report });
    } catch (error) {
      if (step.name === "preview" && !isNewFile) {
        // The file is still on the phone, so the chosen columns are kept for another attempt.
        setStep(step);
        showErrorToast(error);
      } else {
        setStep({ name: "start", error });
      }
    }
  }

  const [previewFile] = useAction((file: ImportFile) => sendFile(file, { isDryRun: true }));
  const [importFile] = useAction((file: ImportFile) => sendFile(file, { isDryRun: false }));
  const [pickFile] = useAction(async () => {
    const { assets } = await runExternalActivity(() => getDocumentAsync());
    if (assets?.[0]) {
      const sizeBytes = await dispatch(storeImportFile(assets[0]));
      const file = { name: assets[0].name, sizeBytes, options: {} };
      await sendFile(file, { isDryRun: true, isNewFile: true });
    }
  });
  return { step, pickFile, previewFile, importFile };
}
