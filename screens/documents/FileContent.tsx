import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, FileSpinner, type IconName, ZoomableImage } from "../../components";
import { layout } from "../../constants/styles";
import { getFileKind } from "../../domain/files";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useServices } from "../../hooks/useStore";
import { openLocalFile } from "../../store/thunks/shareThunks";
import type { SharedFile } from "../../types/device";

const PROBLEM_ICONS = {
  password: "file-lock-outline",
  corrupt: "file-alert-outline",
  viewerFailed: "file-alert-outline",
  unsupported: "file-export-outline",
} satisfies Record<string, IconName>;

type Problem = keyof typeof PROBLEM_ICONS;

interface FileContentProps {
  file: SharedFile;
  onPageCount(pageCount: number): void;
}

/** Shows a local PDF or image. For any other file, it offers the phone's other apps. */
export function FileContent({ file, onPageCount }: FileContentProps): ReactElement {
  const { t } = useTranslation();
  const { fileStorage, PdfView } = useServices().device;
  const dispatch = useAppDispatch();
  const [openExternally] = useAction(() => dispatch(openLocalFile(file)));
  const kind = getFileKind(file.mime);
  // The base64 content of a PDF, or the URI of an image.
  const [source, setSource] = useState<string | null>(null);
  const [isPdfLoaded, setIsPdfLoaded] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(kind === "other" ? "unsupported" : null);

  useEffect(() => {
    if (kind !== "other") {
      const loading =
        kind === "pdf" ? fileStorage.readBase64(file.path) : fileStorage.findUri(file.path);
      loading.then(setSource).catch(() => setProblem("viewerFailed"));
    }
  }, [fileStorage, file.path, kind]);

  function handlePdfLoad(pageCount: number): void {
    setIsPdfLoaded(true);
    onPageCount(pageCount);
  }

  if (problem) {
    return (
      <EmptyState
        illustration={PROBLEM_ICONS[problem]}
        title={t(`documents.problems.${problem}.title`)}
        message={t(`documents.problems.${problem}.message`)}
        action={{
          label: t("documents.openExternally"),
          icon: "open-in-new",
          onPress: openExternally,
        }}
      />
    );
  }
  if (kind === "image" && source) {
    return <ZoomableImage uri={source} label={file.name} onError={() => setProblem("corrupt")} />;
  }
  return (
    <View style={layout.fill}>
      {source !== null && <PdfView base64={source} onLoad={handlePdfLoad} onError={setProblem} />}
      {!isPdfLoaded && <FileSpinner />}
    </View>
  );
}
