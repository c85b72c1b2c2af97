import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatSourceCounts } from "./labels";
import { SourcePickerSheet } from "./SourcePickerSheet";
import { AppText, Button, ListRow, RowGroup } from "../../components";
import { layout } from "../../constants/styles";
import {
  type CalcLine,
  listAvailableSources,
  type SourceIndex,
} from "../../domain/billing/sources";
import { useProjectRecords } from "../../hooks/useRecords";
import type { CalcDoc } from "../../types/records";
import { CatalogItemSheet } from "../catalog/CatalogItemSheet";

interface AddLineControlsProps {
  draft: CalcDoc;
  sources: SourceIndex;
  onAdd(lines: CalcLine[]): void;
}

export function AddLineControls({ draft, sources, onAdd }: AddLineControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<"catalog" | "sources" | null>(null);
  const calcDocs = useProjectRecords("calcdocs", draft.projectId);
  const availableSources = listAvailableSources(sources, calcDocs, draft);
  const availableTitle = t(`calcdocs.available.${draft.kind}`);
  const closeSheet = (): void => setOpenSheet(null);
  const openLineForm = (proposal: { itemId?: string; name?: string }): void =>
    navigation.navigate("CalcLineForm", {
      projectId: draft.projectId,
      recordId: draft.id,
      ...proposal,
    });

  return (
    <View style={layout.stack}>
      <View style={layout.wrappingRow}>
        <Button
          variant="tonal"
          icon="plus"
          label={t("calcdocs.fromCatalog")}
          onPress={() => setOpenSheet("catalog")}
          style={layout.grow}
        />
        <Button
          variant="tonal"
          icon="plus"
          label={t("calcdocs.freeLine")}
          onPress={() => openLineForm({})}
          style={layout.grow}
        />
      </View>
      <RowGroup>
        {availableSources.length > 0 && (
          <ListRow
            icon="tray-arrow-down"
            tone="warning"
            title={availableTitle}
            subtitle={formatSourceCounts(availableSources, t)}
            aside={
              <AppText variant="small" weight="semibold" color="primary">
                {t("calcdocs.available.add")}
              </AppText>
            }
            onPress={() => setOpenSheet("sources")}
          />
        )}
      </RowGroup>
      {openSheet === "catalog" && (
        <CatalogItemSheet
          onSelect={(item) => openLineForm({ itemId: item.id })}
          onSelectFreeItem={(name) => openLineForm({ name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "sources" && (
        <SourcePickerSheet
          title={availableTitle}
          draft={draft}
          sources={availableSources}
          onAdd={onAdd}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
