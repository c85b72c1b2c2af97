import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDeletePhotos } from "./useDeletePhotos";
import { AppText, BottomBar, Button, IconButton } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { updateRecord } from "../../store/thunks/writeThunks";
import type { Photo } from "../../types/records";
import { NodeField } from "../structure/NodeField";

interface PhotoSelectionBarProps {
  projectId: string;
  photos: readonly Photo[];
  onClose(): void;
}

/** Tags the selected photos with a room, or deletes them. */
export function PhotoSelectionBar({
  projectId,
  photos,
  onClose,
}: PhotoSelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletePhotos = useDeletePhotos(onClose);
  const [assignRoom] = useAction(async (nodeId: string | null) => {
    for (const photo of photos.filter((candidate) => candidate.nodeId !== nodeId)) {
      await dispatch(updateRecord("photos", photo, { nodeId }));
    }
    onClose();
  });
  const [firstNodeId = null, ...otherNodeIds] = new Set(photos.map((photo) => photo.nodeId));

  return (
    <BottomBar>
      <View style={styles.header}>
        <IconButton icon="close" label={t("photos.endSelection")} onPress={onClose} />
        <AppText aria-live="polite" weight="semibold" style={layout.fill}>
          {t("photos.selectedCount", { count: photos.length })}
        </AppText>
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t("common.delete")}
          isDisabled={photos.length === 0}
          onPress={() => deletePhotos(photos)}
        />
      </View>
      {photos.length > 0 && (
        <NodeField
          isOptional
          projectId={projectId}
          value={otherNodeIds.length === 0 ? firstNodeId : null}
          onChange={assignRoom}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the padding of the two buttons, which aligns them with the field below.
  header: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.md },
});
