import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextPromptSheet } from "../../components";
import { getStem, replaceStem } from "../../domain/files";
import { useAppDispatch } from "../../hooks/useStore";
import { updateRecord } from "../../store/thunks/writeThunks";
import type { ProjectDocument } from "../../types/records";

interface RenameSheetProps {
  document: ProjectDocument;
  onClose(): void;
}

/** Edits the name without its extension, which other apps need in order to open the file. */
export function RenameSheet({ document, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <TextPromptSheet
      title={t("common.rename")}
      label={t("common.name")}
      initialText={getStem(document.name)}
      onSave={(stem) =>
        dispatch(updateRecord("documents", document, { name: replaceStem(document.name, stem) }))
      }
      onClose={onClose}
    />
  );
}
