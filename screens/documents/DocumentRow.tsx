import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  IconButton,
  type IconName,
  ListRow,
  ProgressTrack,
  UploadStatusChip,
} from "../../components";
import { layout } from "../../constants/styles";
import { spacing, type Tone } from "../../constants/theme";
import { toLocalDate } from "../../domain/calendar";
import { type FileKind, getFileKind } from "../../domain/files";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppSelector } from "../../hooks/useStore";
import { selectUploadPercentage, selectUploadStatus } from "../../store/selectors/fileSelectors";
import type { ProjectDocument } from "../../types/records";

const TILES: Record<FileKind | "calcdoc", { icon: IconName; tone: Tone }> = {
  calcdoc: { icon: "receipt-text-outline", tone: "success" },
  pdf: { icon: "file-document-outline", tone: "primary" },
  image: { icon: "image-outline", tone: "warning" },
  other: { icon: "file-outline", tone: "neutral" },
};
/** The row's padding, its icon tile and the gap after it. */
const TITLE_INDENT = 68;

interface DocumentRowProps {
  document: ProjectDocument;
  onOpen(): void;
  onOpenMenu(): void;
}

export function DocumentRow({ document, onOpen, onOpenMenu }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatFileSize, timeZone } = useFormatter();
  const status = useAppSelector((state) => selectUploadStatus(state, document));
  const percentage = useAppSelector((state) => selectUploadPercentage(state, document.fileRef));
  const details = [
    formatDate(toLocalDate(document.uploadedAt, timeZone)),
    formatFileSize(document.sizeBytes),
  ];
  const menuLabel = t("documents.actionsFor", { name: document.name });

  return (
    <View>
      <ListRow
        title={document.name}
        subtitle={details.join(" · ")}
        {...TILES[document.calcdocId ? "calcdoc" : getFileKind(document.mime)]}
        accessory={
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            label={menuLabel}
            onPress={onOpenMenu}
          />
        }
        onPress={onOpen}
      />
      {status !== "uploaded" && (
        <View style={[layout.row, styles.status]}>
          <UploadStatusChip owner={document} />
          {status === "uploading" && (
            <View style={layout.fill}>
              <ProgressTrack label={document.name} value={percentage} total={100} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    marginTop: -spacing.sm,
    paddingLeft: TITLE_INDENT,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
});
