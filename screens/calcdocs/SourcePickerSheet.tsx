import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { formatLineFactors, formatSourceCounts } from "./labels";
import { BottomSheet, Button, Icon, ListRow } from "../../components";
import { spacing } from "../../constants/theme";
import { buildLinesFromSources, proposeLines } from "../../domain/billing/lines";
import type { CalcLine, Source } from "../../domain/billing/sources";
import { useFormatter } from "../../hooks/useFormatter";
import type { CalcDoc } from "../../types/records";
import { toggleItem } from "../../utils/collections";

interface SourcePickerSheetProps {
  title: string;
  draft: CalcDoc;
  sources: readonly Source[];
  onAdd(lines: CalcLine[]): void;
  onClose(): void;
}

export function SourcePickerSheet({
  title,
  draft,
  sources,
  onAdd,
  onClose,
}: SourcePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [lines] = useState(() => buildLinesFromSources(sources));
  const [selectedLines, setSelectedLines] = useState(() => proposeLines(lines, draft));

  function renderLine({ item: line }: { item: CalcLine }): ReactElement {
    const isChecked = selectedLines.includes(line);
    const checkbox = (
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={24}
        color={isChecked ? "primary" : "fieldOutline"}
      />
    );
    return (
      <ListRow
        title={line.name}
        subtitle={`${formatLineFactors(line, formatter)}\n${formatSourceCounts(line.sources, t)}`}
        value={formatter.formatMoney(line.total)}
        leading={checkbox}
        trailing={null}
        choice={{ role: "checkbox", isChecked }}
        onPress={() => setSelectedLines(toggleItem(selectedLines, line))}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <FlatList data={lines} extraData={selectedLines} renderItem={renderLine} />
      <Button
        label={t("calcdocs.addLines", { count: selectedLines.length })}
        isDisabled={selectedLines.length === 0}
        style={styles.button}
        onPress={() => {
          onClose();
          onAdd(lines.filter((line) => selectedLines.includes(line)));
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { margin: spacing.lg },
});
