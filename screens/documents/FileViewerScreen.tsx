import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FileContent } from "./FileContent";
import { IconButton, ScreenLayout, TopBar } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { shareLocalFile } from "../../store/thunks/shareThunks";

type FileViewerParams = { title: string; path: string; name: string; mime: string };

/** Shows a local file that is not a document of a project, such as the preview of a draft. */
export function FileViewerScreen({ route }: StaticScreenProps<FileViewerParams>): ReactElement {
  const { title, ...file } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [pageCount, setPageCount] = useState(0);
  const [shareFile] = useAction(() => dispatch(shareLocalFile(file)));

  const topBar = (
    <TopBar
      title={title}
      subtitle={pageCount > 0 ? t("documents.pageCount", { count: pageCount }) : undefined}
      actions={
        <IconButton icon="share-variant-outline" label={t("common.share")} onPress={shareFile} />
      }
    />
  );
  return (
    <ScreenLayout topBar={topBar}>
      <FileContent key={file.path} file={file} onPageCount={setPageCount} />
    </ScreenLayout>
  );
}
