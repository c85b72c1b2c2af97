import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FileContent } from "./FileContent";
import { useDocumentMenu } from "./useDocumentMenu";
import {
  IconButton,
  MissingRecordScreen,
  ScreenLayout,
  TopBar,
  UnavailableFile,
  UploadFailureNotice,
} from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import { useProjectRecord } from "../../hooks/useRecords";
import { useStoredFile } from "../../hooks/useStoredFile";
import type { ProjectDocument } from "../../types/records";

type DocumentViewerParams = { projectId: string; documentId: string };

function DocumentViewer({ document }: { document: ProjectDocument }): ReactElement {
  const { projectId, fileRef, uploadState, name, mime } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFileSize } = useFormatter();
  const storedFile = useStoredFile({ scopeId: projectId, fileRef, uploadState });
  const { openMenu, shareDocument, sheet } = useDocumentMenu(() => navigation.goBack());
  const [pageCount, setPageCount] = useState(0);

  const size = formatFileSize(document.sizeBytes);
  const subtitle =
    pageCount > 0 ? `${size} · ${t("documents.pageCount", { count: pageCount })}` : size;
  const actions = (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t("common.share")}
        isDisabled={!storedFile.file}
        onPress={() => shareDocument(document)}
      />
      {document.calcdocId === null && (
        <IconButton
          icon="dots-vertical"
          label={t("common.moreActions")}
          onPress={() => openMenu(document)}
        />
      )}
    </>
  );
  return (
    <ScreenLayout topBar={<TopBar title={name} subtitle={subtitle} actions={actions} />}>
      <UploadFailureNotice isStrip owners={[document]} />
      {storedFile.file ? (
        <FileContent file={{ path: storedFile.file.path, name, mime }} onPageCount={setPageCount} />
      ) : (
        <UnavailableFile {...storedFile} />
      )}
      {sheet}
    </ScreenLayout>
  );
}

export function DocumentViewerScreen({
  route,
}: StaticScreenProps<DocumentViewerParams>): ReactElement {
  const { t } = useTranslation();
  const document = useProjectRecord("documents", route.params.projectId, route.params.documentId);
  return document ? (
    <DocumentViewer key={document.id} document={document} />
  ) : (
    <MissingRecordScreen title={t("documents.document")} />
  );
}
