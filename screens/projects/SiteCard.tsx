import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, AvatarStack, Button, ButtonRow, Card } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { formatAddress, formatLocality } from "../../domain/address";
import { buildPhoneUrl, findCallableNumber } from "../../domain/contacts";
import { useFormatter } from "../../hooks/useFormatter";
import { useOpenLink } from "../../hooks/useOpenLink";
import { useCompanyRecord } from "../../hooks/useRecords";
import type { Project } from "../../types/records";
import { useNavigateToAddress } from "../maps/useNavigateToAddress";

function useScheduleText({ start, end }: Project): string {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  if (start && end) {
    return formatDateRange(start, end);
  }
  if (start) {
    return t("projects.from", { date: formatDate(start, "dayMonth") });
  }
  return end ? t("projects.until", { date: formatDate(end, "dayMonth") }) : "";
}

interface SiteCardProps {
  project: Project;
  /** Omitted if the member cannot edit the project. */
  onEdit?(): void;
}

export function SiteCard({ project, onEdit }: SiteCardProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [navigateToAddress, isLocating] = useNavigateToAddress();
  const contact = useCompanyRecord("contacts", project.contactId);
  const phoneNumber = contact && findCallableNumber(contact);
  const hasDestination = formatAddress(project) !== "" || project.lat !== null;
  const details = [formatLocality(project), useScheduleText(project)].filter(Boolean);

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText weight="semibold">{project.address || t("projects.noAddress")}</AppText>
          <View style={styles.details}>
            {details.map((detail) => (
              <AppText key={detail} variant="small" color="textSecondary">
                {detail}
              </AppText>
            ))}
          </View>
        </View>
        <AvatarStack memberIds={project.memberIds} />
      </View>
      {!hasDestination && onEdit && (
        <Button
          variant="tonal"
          icon="map-marker-plus-outline"
          label={t("projects.addAddress")}
          onPress={onEdit}
        />
      )}
      {(hasDestination || phoneNumber !== undefined) && (
        <ButtonRow
          buttons={[
            hasDestination && {
              icon: "navigation-variant-outline",
              label: t("projects.navigate"),
              isBusy: isLocating,
              onPress: () => navigateToAddress(project),
            },
            phoneNumber !== undefined && {
              variant: "tonal",
              icon: "phone-outline",
              label: t("projects.call"),
              onPress: () => openLink(buildPhoneUrl(phoneNumber)),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
});
