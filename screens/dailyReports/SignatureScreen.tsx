import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { z } from "zod";

import { SignaturePad } from "./SignaturePad";
import { useDaySubtitle } from "./useDaySubtitle";
import { usePrefilledContent } from "./usePrefilledContent";
import {
  AppText,
  BottomBar,
  Button,
  FormTextField,
  IconButton,
  ScreenLayout,
  TopBar,
} from "../../components";
import { spacing } from "../../constants/theme";
import { calculateReportedMinutes, type ReportContent } from "../../domain/dailyReports/content";
import type { ReportDay } from "../../domain/dailyReports/days";
import { useAction } from "../../hooks/useAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { sumBy } from "../../utils/collections";
import { requiredText } from "../../utils/validators";

const signerSchema = z.object({ signerName: requiredText });

/** The pad's height follows its width, so this keeps it on a wide screen without scrolling. */
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.7;

function SignatureStatement({ content }: { content: ReportContent }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const duration = formatDuration(sumBy(content.timeEntries, calculateReportedMinutes));
  return (
    <View>
      <AppText variant="heading">
        {t("dailyReports.signature.summary", { duration, count: content.usages.length })}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t("dailyReports.signature.statement")}
      </AppText>
    </View>
  );
}

/** Hands the signature back to the report form. Nothing scrolls, so no stroke moves the screen. */
export function SignatureScreen({ route }: StaticScreenProps<ReportDay>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = useDaySubtitle(route.params);
  const content = usePrefilledContent(route.params);
  const project = useCompanyRecord("projects", route.params.projectId);
  const customer = useCompanyRecord("contacts", project?.contactId);
  const form = useValidatedForm(signerSchema, { signerName: customer?.name ?? "" });
  const [path, setPath] = useState("");
  const isEmpty = path === "";
  const allowLeaving = useDiscardGuard(!isEmpty);
  const maxWidth = useWindowDimensions().height * MAX_WIDTH_PER_WINDOW_HEIGHT;

  function returnSignature({ signerName }: z.output<typeof signerSchema>): void {
    const signature = { signerName, path, signedAt: new Date().toISOString() };
    allowLeaving();
    navigation.dispatch(
      StackActions.popTo("DailyReportForm", { signature, content }, { merge: true }),
    );
  }

  const [acceptSignature] = useAction(() =>
    form.handleSubmit(returnSignature, () => form.setFocus("signerName"))(),
  );

  const clearButton = (
    <IconButton
      icon="eraser"
      label={t("dailyReports.signature.clear")}
      isDisabled={isEmpty}
      onPress={() => setPath("")}
    />
  );
  const title = t("dailyReports.signature.shortTitle");
  return (
    <ScreenLayout topBar={<TopBar title={title} subtitle={subtitle} actions={clearButton} />}>
      <View style={[styles.content, { maxWidth }]}>
        <SignatureStatement content={content} />
        <FormTextField
          control={form.control}
          name="signerName"
          label={t("dailyReports.signature.signerName")}
          kind="name"
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
        <SignaturePad path={path} onChange={setPath} />
      </View>
      <BottomBar>
        <Button
          label={t("dailyReports.signature.accept")}
          isDisabled={isEmpty}
          onPress={acceptSignature}
        />
      </BottomBar>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, width: "100%", alignSelf: "center", padding: spacing.lg, gap: spacing.md },
});
