/** Shows a one-time code. The server keeps only its hash, so it cannot be shown again. */
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, BottomSheet, Button, SheetBody } from "../../components";
import { radii, spacing } from "../../constants/theme";
import { toLocalDate } from "../../domain/calendar";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompany } from "../../hooks/useSession";
import { useServices } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { runExternalActivity } from "../../services/externalActivity";
import type { Member, Schemas } from "../../types/records";
import { DraftingGrid } from "../auth/DraftingGrid";

interface ClosableProps {
  onClose(): void;
}

interface CodeSheetProps extends ClosableProps {
  title: string;
  issuedCode: Schemas["IssuedCode"];
  instruction: string;
  /** Precedes the code in the shared message. */
  sharedText: string;
}

function CodeSheet({
  title,
  issuedCode: { code, expiresAt },
  instruction,
  sharedText,
  onClose,
}: CodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useServices().device;
  const { formatDate, formatTime, timeZone } = useFormatter();
  const date = formatDate(toLocalDate(expiresAt, timeZone), "weekdayShort");
  const [shareCode] = useAction(() =>
    runExternalActivity(() => sharing.shareText(`${sharedText} ${code}`)),
  );

  return (
    <BottomSheet title={title} onClose={onClose}>
      <SheetBody>
        <View style={[styles.card, { backgroundColor: colors.brand }]}>
          <DraftingGrid />
          <View style={styles.cardContent}>
            <AppText selectable variant="title" color="onBrand" align="center" style={styles.code}>
              {code}
            </AppText>
            <AppText variant="small" color="onBrandSecondary" align="center">
              {t("team.code.validUntil", { date, time: formatTime(expiresAt) })}
            </AppText>
          </View>
        </View>
        <AppText variant="small" color="textSecondary">
          {instruction} {t("team.code.shownOnce")}
        </AppText>
        <Button icon="share-variant-outline" label={t("team.code.share")} onPress={shareCode} />
      </SheetBody>
    </BottomSheet>
  );
}

export function InviteCodeSheet({
  invite,
  onClose,
}: ClosableProps & { invite: Schemas["CreatedInvite"] }): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  return (
    <CodeSheet
      title={`${t("auth.inviteCode")} · ${invite.label || t(`common.roles.${invite.role}`)}`}
      issuedCode={invite}
      instruction={t("team.invite.instruction")}
      sharedText={t("team.invite.sharedText", { companyName: company.name })}
      onClose={onClose}
    />
  );
}

export function ResetCodeSheet({
  member,
  issuedCode,
  onClose,
}: ClosableProps & { member: Member; issuedCode: Schemas["IssuedCode"] }): ReactElement {
  const { t } = useTranslation();
  return (
    <CodeSheet
      title={t("team.reset.title")}
      issuedCode={issuedCode}
      instruction={t("team.reset.instruction", { name: member.name, email: member.email })}
      sharedText={t("team.reset.sharedText")}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  cardContent: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xxl },
  code: { letterSpacing: 2 },
});
