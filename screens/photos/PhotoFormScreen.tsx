import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { FormScreen, FormTextField, MissingRecordScreen, StoredImage } from "../../components";
import { radii } from "../../constants/theme";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import { pickChangedFields } from "../../utils/collections";
import { noteText } from "../../utils/validators";
import { NodeField } from "../structure/NodeField";

const photoSchema = z.object({ nodeId: z.string().nullable(), note: noteText });

export function PhotoFormScreen({
  route,
}: StaticScreenProps<ProjectRecordEditorParams>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const editor = useRecordEditor("photos", route.params);
  const { initialRecord: photo, savedRecord } = editor;
  const form = useValidatedForm(photoSchema, photo ?? { nodeId: null, note: "" });
  const { value: nodeId, onChange: setNodeId } = useController({
    control: form.control,
    name: "nodeId",
  }).field;

  if (!photo) {
    return <MissingRecordScreen title={t("photos.photo")} />;
  }
  const savePhoto = (fields: z.output<typeof photoSchema>): Promise<void> =>
    editor.saveWrite(
      savedRecord
        ? buildUpdateWrite("photos", savedRecord, pickChangedFields(savedRecord, fields))
        : buildCreateWrite("photos", { ...photo, ...fields }),
    );
  return (
    <FormScreen
      form={form}
      title={t("photos.edit")}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={savePhoto}
    >
      <StoredImage
        scopeId={projectId}
        fileRef={photo.fileRef}
        uploadState={photo.uploadState}
        variant="thumbnail"
        style={styles.preview}
      />
      <NodeField isOptional projectId={projectId} value={nodeId} onChange={setNodeId} />
      <FormTextField control={form.control} name="note" label={t("common.note")} multiline />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { height: 200, borderRadius: radii.card },
});
