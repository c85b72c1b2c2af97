import { useTranslation } from "react-i18next";

import type { MenuAction } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { shareStoredFile } from "../../store/thunks/shareThunks";
import type { CalcDoc } from "../../types/records";

/** Returns one action for each file that the server has rendered. */
export function useShareActions(calcDoc: CalcDoc): MenuAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [shareFile] = useAction((fileRef: string, extension: string) => {
    const file = { name: `${calcDoc.number}.${extension}`, mime: `application/${extension}` };
    return dispatch(shareStoredFile({ ...file, scopeId: calcDoc.projectId, fileRef }));
  });
  const fileRefs = { pdf: calcDoc.pdfRef, xml: calcDoc.xrechnungRef };
  return (["pdf", "xml"] as const).flatMap((extension): MenuAction[] => {
    const fileRef = fileRefs[extension];
    const label = t(`calcdocs.share.${extension}`);
    return fileRef
      ? [{ label, icon: "share-variant-outline", onPress: () => shareFile(fileRef, extension) }]
      : [];
  });
}
