import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { describeErrorResponse } from "../../services/errorMessages";
import type { FileOwner } from "../../store/selectors/fileSelectors";
import { selectFailedUploads } from "../../store/selectors/queueSelectors";
import { retryUpload } from "../../store/thunks/uploadThunks";
import { Notice } from "../feedback/Notice";

interface UploadFailureNoticeProps {
  owners: readonly FileOwner[];
  isStrip?: boolean;
}

/** Says how many files of `owners` have failed and why, and offers to send them again. */
export function UploadFailureNotice({
  owners,
  isStrip,
}: UploadFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(selectFailedUploads).filter((upload) =>
    owners.some((owner) => owner.fileRef === upload.fileRef),
  );
  const [retryUploads] = useAction(() =>
    Promise.all(uploads.map((upload) => dispatch(retryUpload(upload.fileRef)))),
  );

  const error = uploads[0]?.error;
  if (!error) {
    return null;
  }
  const reason = describeErrorResponse(error);
  return (
    <Notice
      tone="error"
      isStrip={isStrip}
      message={t("documents.uploadsFailed", { count: uploads.length, reason })}
      action={{ label: t("common.retry"), onPress: retryUploads }}
    />
  );
}
