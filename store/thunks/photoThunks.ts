import { t } from "i18next";
import { v4 as createUuid } from "uuid";

import { toLocalDate, toLocalTime } from "../../domain/calendar";
import { JPEG_MIME } from "../../domain/files";
import { prepareImage } from "../../services/imagePreparation";
import type { Photo } from "../../types/records";
import { selectCompany, selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk, RootState } from "../types";
import { shareStoredFile } from "./shareThunks";
import { enqueueUploadWithRecord } from "./uploadThunks";
import { createRecord } from "./writeThunks";

export type PhotoTarget = Pick<Photo, "projectId" | "nodeId">;

/** "Photo 2027-01-12 09.30.jpg". */
function selectPhotoFileName(state: RootState, takenAt: string): string {
  const { timeZone } = selectCompany(state);
  const time = toLocalTime(takenAt, timeZone).replace(":", ".");
  return `${t("photos.photo")} ${toLocalDate(takenAt, timeZone)} ${time}.jpg`;
}

/** Prepares the picture at `sourceUri` and queues it with its record. Resolves to the photo's id. */
export function addPhoto(
  sourceUri: string,
  target: PhotoTarget,
  takenAt = new Date().toISOString(),
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const id = createUuid();
    const { uri, mime } = await prepareImage(sourceUri);
    const name = selectPhotoFileName(getState(), takenAt);
    await dispatch(
      enqueueUploadWithRecord({ scopeId: target.projectId, uri, name, mime }, ({ fileRef }) =>
        createRecord("photos", {
          ...target,
          id,
          fileRef,
          takenAt,
          note: "",
          uploadState: "pending",
          createdBy: selectMemberId(getState()),
        }),
      ),
    );
    return id;
  };
}

export function sharePhoto({ projectId, fileRef, takenAt }: Photo): AppThunk {
  return (dispatch, getState) => {
    const name = selectPhotoFileName(getState(), takenAt);
    return dispatch(shareStoredFile({ scopeId: projectId, fileRef, name, mime: JPEG_MIME }));
  };
}
