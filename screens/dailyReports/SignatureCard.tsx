import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SignatureImage } from "./SignatureImage";
import { IconButton, ListRow, RowGroup } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import type { Schemas } from "../../types/records";
import { formatInstant } from "../../utils/siteWorkTexts";

interface SignatureCardProps {
  signature: Schemas["ReportSignature"];
  onRemove?(): void;
}

export function SignatureCard({ signature, onRemove }: SignatureCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { signerName, signedAt, path } = signature;
  return (
    <RowGroup>
      <ListRow
        icon="signature-freehand"
        tone="success"
        title={t("dailyReports.signature.signedBy", { signerName })}
        subtitle={formatInstant(signedAt, formatter)}
        accessory={
          onRemove && (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t("dailyReports.signature.remove")}
              onPress={onRemove}
            />
          )
        }
      />
      <View style={styles.image}>
        <SignatureImage path={path} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  image: { width: 192, alignSelf: "center" },
});
