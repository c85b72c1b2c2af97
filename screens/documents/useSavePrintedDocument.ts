import { useNavigation } from "@react-navigation/native";

import { PDF_MIME } from "../../domain/files";
import { useAppDispatch, useServices } from "../../hooks/useStore";
import { addDocument } from "../../store/thunks/documentThunks";

interface PrintedDocument {
  projectId: string;
  /** With or without ".pdf". */
  name: string;
  html: string;
  /** Set it when the document contains prices. */
  isOfficeOnly?: boolean;
}

/** Returns a function that prints HTML to a PDF, adds it to Documents and opens the viewer. */
export function useSavePrintedDocument(): (printedDocument: PrintedDocument) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { printing } = useServices().device;

  return async ({ projectId, name, html, isOfficeOnly = false }) => {
    const uri = await printing.printToPdf(html);
    const fileName = name.endsWith(".pdf") ? name : `${name}.pdf`;
    const documentId = await dispatch(
      addDocument({ projectId, uri, name: fileName, mime: PDF_MIME, isOfficeOnly }),
    );
    navigation.navigate("DocumentViewer", { projectId, documentId });
  };
}
