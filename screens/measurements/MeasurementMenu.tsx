import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmDeletion } from "./useConfirmDeletion";
import { ActionSheet, type MenuAction, showErrorToast, showToast } from "../../components";
import type { NamedMeasurement } from "../../domain/measurementSections";
import { usePermissions } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { deleteRecord, updateRecord } from "../../store/thunks/writeThunks";

interface MeasurementMenuProps {
  measurement: NamedMeasurement;
  onEdit(): void;
  onClose(): void;
}

export function MeasurementMenu({
  measurement,
  onEdit,
  onClose,
}: MeasurementMenuProps): ReactElement {
  const { id: recordId, projectId, groupId, itemId } = measurement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const { canManage } = usePermissions();

  async function detachMeasurement(): Promise<void> {
    await dispatch(updateRecord("measurements", measurement, { groupId: null }));
    showToast(t("measurements.detached"), { action: { label: t("common.edit"), onPress: onEdit } });
  }

  async function deleteMeasurement(): Promise<void> {
    if (await confirmDeletion([measurement])) {
      await dispatch(deleteRecord("measurements", measurement));
    }
  }

  const actions: (MenuAction | false)[] = [
    {
      label: t(groupId ? "measurements.edit.group" : "measurements.edit.single"),
      icon: "pencil-outline",
      onPress: onEdit,
    },
    groupId !== null && {
      label: t("measurements.detach"),
      description: t("measurements.detachHint"),
      icon: "link-variant-off",
      onPress: () => void detachMeasurement().catch(showErrorToast),
    },
    itemId === null &&
      canManage && {
        label: t("catalog.promote"),
        icon: "book-plus-outline",
        onPress: () =>
          navigation.navigate("CatalogItemForm", {
            promotionSource: { collection: "measurements", projectId, recordId },
          }),
      },
    {
      label: t("common.delete"),
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => void deleteMeasurement().catch(showErrorToast),
    },
  ];
  return (
    <ActionSheet
      title={`${measurement.itemName}\n${measurement.nodePath}`}
      actions={actions}
      onClose={onClose}
    />
  );
}
