import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText, BottomBar, ButtonRow, UploadStatusChip } from "../../components";
import { layout } from "../../constants/styles";
import { getNodePath } from "../../domain/structure";
import { useCompanyRecord, useProjectRecords } from "../../hooks/useRecords";
import type { Photo } from "../../types/records";

interface PhotoCaptionProps {
  photo: Photo;
  isWritable: boolean;
}

export function PhotoCaption({ photo, isWritable }: PhotoCaptionProps): ReactElement {
  const { id: photoId, projectId } = photo;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nodes = useProjectRecords("structureNodes", projectId);
  const author = useCompanyRecord("members", photo.createdBy);
  return (
    <BottomBar>
      <View>
        <AppText weight="semibold" numberOfLines={1}>
          {getNodePath(nodes, photo.nodeId) || t("structure.noRoom")}
        </AppText>
        <View style={layout.row}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={layout.fill}>
            {author?.name}
          </AppText>
          <UploadStatusChip owner={photo} />
        </View>
      </View>
      <ScrollView key={photoId} style={styles.note}>
        <AppText variant="small" color={photo.note ? "text" : "textSecondary"}>
          {photo.note || t("photos.noNote")}
        </AppText>
      </ScrollView>
      {isWritable && (
        <ButtonRow
          buttons={[
            {
              variant: "tonal",
              icon: "pencil-outline",
              label: t("common.edit"),
              onPress: () => navigation.navigate("PhotoForm", { projectId, recordId: photoId }),
            },
            {
              icon: "draw",
              label: t("photos.drawOnThis"),
              onPress: () => navigation.navigate("SketchEditor", { projectId, photoId }),
            },
          ]}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the picture in place from one photo to the next.
  note: { flexGrow: 0, height: 50 },
});
