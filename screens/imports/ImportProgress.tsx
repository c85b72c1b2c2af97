import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { ImportFile } from "./useImportFlow";
import { AppText, Card, IconTile, ProgressTrack, ScrollBody } from "../../components";
import { layout } from "../../constants/styles";
import { useFormatter } from "../../hooks/useFormatter";
import { useTheme } from "../../hooks/useTheme";

interface ImportProgressProps {
  file: ImportFile;
  sentBytes: number;
  isDryRun: boolean;
}

export function ImportProgress({ file, sentBytes, isDryRun }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFileSize } = useFormatter();
  const status =
    sentBytes < file.sizeBytes
      ? t("common.partOfTotal", {
          part: formatFileSize(sentBytes),
          total: formatFileSize(file.sizeBytes),
        })
      : t(isDryRun ? "imports.checking" : "imports.importing");
  return (
    <ScrollBody>
      <Card>
        <View style={[layout.row, layout.stack]}>
          <IconTile icon="file-upload-outline" />
          <View style={layout.fill}>
            <AppText weight="medium">{file.name}</AppText>
            <AppText variant="small" color="textSecondary">
              {status}
            </AppText>
          </View>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
        <ProgressTrack label={status} value={sentBytes} total={file.sizeBytes} />
      </Card>
    </ScrollBody>
  );
}
