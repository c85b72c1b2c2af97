import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { DocumentRow } from "./DocumentRow";
import { useDocumentMenu } from "./useDocumentMenu";
import { useDocumentUpload } from "./useDocumentUpload";
import {
  EmptyState,
  FloatingButton,
  NoResults,
  RecordList,
  SearchField,
  UploadFailureNotice,
} from "../../components";
import { useProjectRecords } from "../../hooks/useRecords";
import { useSearch } from "../../hooks/useSearch";
import { usePermissions } from "../../hooks/useSession";
import type { ProjectProps } from "../../types/navigation";
import type { ProjectDocument } from "../../types/records";
import { sortBy } from "../../utils/collections";

const MAX_DOCUMENT_COUNT_WITHOUT_SEARCH = 7;

function getDocumentTexts(document: ProjectDocument): string[] {
  return [document.name];
}

function DocumentList({ documents }: { documents: readonly ProjectDocument[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  const { openMenu, sheet } = useDocumentMenu();
  const [query, setQuery] = useState("");
  const matches = useSearch(documents, query, getDocumentTexts);
  const isSearchable = documents.length > MAX_DOCUMENT_COUNT_WITHOUT_SEARCH || query !== "";

  const sections = useMemo(() => {
    const newestFirst = sortBy(matches, (document) => -Date.parse(document.uploadedAt));
    return [
      {
        key: "office",
        header: { title: t("documents.officeOnly") },
        items: newestFirst.filter((document) => document.isOfficeOnly),
      },
      {
        key: "everyone",
        header: canManage ? { title: t("documents.audience.everyone") } : undefined,
        items: newestFirst.filter((document) => !document.isOfficeOnly),
      },
    ];
  }, [matches, canManage, t]);

  function renderDocument(document: ProjectDocument): ReactElement {
    const { id: documentId, projectId } = document;
    return (
      <DocumentRow
        document={document}
        onOpen={() => navigation.navigate("DocumentViewer", { projectId, documentId })}
        onOpenMenu={() => openMenu(document)}
      />
    );
  }

  return (
    <>
      <UploadFailureNotice isStrip owners={documents} />
      <RecordList
        header={
          isSearchable && (
            <SearchField placeholder={t("documents.search")} value={query} onChange={setQuery} />
          )
        }
        sections={sections}
        renderItem={renderDocument}
        footer={matches.length === 0 && <NoResults onReset={() => setQuery("")} />}
      />
      {sheet}
    </>
  );
}

export function DocumentsTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const documents = useProjectRecords("documents", projectId);
  const upload = useDocumentUpload(projectId);

  return (
    <>
      {documents.length === 0 ? (
        <EmptyState
          illustration="file-document-multiple-outline"
          title={t("documents.empty.title")}
          message={t("documents.empty.message")}
          action={upload.action}
        />
      ) : (
        <>
          <DocumentList documents={documents} />
          <FloatingButton {...upload.action} />
        </>
      )}
      {upload.sheet}
    </>
  );
}
