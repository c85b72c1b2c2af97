import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContactDetailRows } from "./ContactDetailRows";
import { ContactMenu } from "./ContactMenu";
import { ContactTypeChip } from "./ContactTypeChip";
import {
  AppText,
  Avatar,
  Button,
  Card,
  FloatingButton,
  ListRow,
  MissingRecordScreen,
  RecordList,
  ScreenLayout,
  showUndoToast,
  TopBar,
} from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { formatShortAddress } from "../../domain/address";
import { getEmployerName } from "../../domain/contacts";
import { sortProjects } from "../../domain/projects";
import { useAction } from "../../hooks/useAction";
import { useCompanyRecord, useCompanyRecords } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { updateRecord } from "../../store/thunks/writeThunks";
import type { Contact } from "../../types/records";
import { ProjectStatusChip } from "../projects/ProjectStatusChip";

function ContactSummary({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { canManage } = usePermissions();
  const employerName = getEmployerName(contact);
  const setType = (type: Contact["type"]): Promise<void> =>
    dispatch(updateRecord("contacts", contact, { type }));
  const [convertProspect] = useAction(async () => {
    await setType("customer");
    showUndoToast(t("contacts.converted"), () => setType("prospect"));
  });

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar person={contact} size={56} />
        <View style={layout.fill}>
          <AppText variant="heading">{contact.name}</AppText>
          {employerName !== "" && <AppText color="textSecondary">{employerName}</AppText>}
          <View style={styles.type}>
            <ContactTypeChip type={contact.type} />
          </View>
        </View>
      </View>
      {canManage && contact.type === "prospect" && (
        <Button
          variant="tonal"
          icon="account-check-outline"
          label={t("contacts.convert")}
          onPress={convertProspect}
        />
      )}
    </Card>
  );
}

export function ContactDetailScreen({
  route,
}: StaticScreenProps<{ contactId: string }>): ReactElement {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  const contact = useCompanyRecord("contacts", contactId);
  const projects = useCompanyRecords("projects").filter(
    (project) => project.contactId === contactId,
  );

  if (!contact) {
    return <MissingRecordScreen title={t("contacts.contact")} />;
  }
  const menu = canManage && <ContactMenu contact={contact} projectCount={projects.length} />;
  return (
    <ScreenLayout topBar={<TopBar title={t("contacts.contact")} actions={menu} />}>
      <RecordList
        header={
          <>
            <ContactSummary contact={contact} />
            <ContactDetailRows contact={contact} />
          </>
        }
        sections={[
          {
            key: "projects",
            header: { title: t("common.tabs.Projects") },
            items: sortProjects(projects),
          },
        ]}
        renderItem={(project) => (
          <ListRow
            title={project.name}
            subtitle={formatShortAddress(project)}
            aside={<ProjectStatusChip status={project.status} />}
            onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
          />
        )}
      />
      {canManage && contact.type !== "supplier" && (
        <FloatingButton
          label={t("projects.new")}
          onPress={() => navigation.navigate("ProjectForm", { contactId })}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  type: { flexDirection: "row", marginTop: spacing.xs },
});
