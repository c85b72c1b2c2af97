import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { BottomSheet } from "./BottomSheet";
import { spacing } from "../../constants/theme";
import { useSearch } from "../../hooks/useSearch";
import { AppText } from "../basics/AppText";
import { type Action, Button } from "../basics/Button";
import { Icon } from "../basics/Icon";
import type { Option } from "../controls/ChipRow";
import { SearchField } from "../controls/SearchField";
import { BarControls } from "../layout/BarControls";
import { ListRow } from "../lists/ListRow";
import { RecyclingList } from "../lists/RecyclingList";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

const CHOICE_ICONS = {
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
  radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
} as const;

export interface SheetOption extends Option<string> {
  description?: string;
  leading?: ReactNode;
}

export interface SelectionSheetProps {
  title: string;
  options: readonly SheetOption[];
  selectedValues: readonly string[];
  /** Keeps the sheet open after a tap, and shows checkboxes. */
  isMultiple?: boolean;
  /** Offers to create what the list lacks. */
  createAction?: Action;
  onSelect(value: string): void;
  onClose(): void;
}

function getOptionTexts(option: SheetOption): (string | undefined)[] {
  return [option.label, option.description];
}

export function SelectionSheet({
  title,
  options,
  selectedValues,
  isMultiple = false,
  createAction,
  onSelect,
  onClose,
}: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = useSearch(options, query, getOptionTexts);
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const role = isMultiple ? "checkbox" : "radio";

  function renderOption({ value, label, description, icon, leading }: SheetOption): ReactElement {
    const isChecked = selectedValues.includes(value);
    const choiceIcon = CHOICE_ICONS[role][isChecked ? "checked" : "unchecked"];
    return (
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        leading={leading}
        choice={{ role, isChecked }}
        trailing={
          <Icon name={choiceIcon} size={24} color={isChecked ? "primary" : "fieldOutline"} />
        }
        onPress={() => {
          if (!isMultiple) {
            onClose();
          }
          onSelect(value);
        }}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable && (
        <BarControls>
          <SearchField placeholder={t("common.search")} value={query} onChange={setQuery} />
        </BarControls>
      )}
      {matches.length === 0 && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {t(options.length === 0 ? "common.nothingToChoose" : "common.noResults.title")}
        </AppText>
      )}
      {isSearchable ? (
        <RecyclingList
          data={matches}
          renderItem={({ item }) => renderOption(item)}
          keyExtractor={(option) => option.value}
        />
      ) : (
        <ScrollView>
          {options.map((option) => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
        </ScrollView>
      )}
      <View style={styles.footer}>
        {createAction && (
          <Button
            variant="tonal"
            icon={createAction.icon ?? "plus"}
            label={createAction.label}
            onPress={() => {
              onClose();
              createAction.onPress();
            }}
          />
        )}
        {isMultiple && <Button label={t("common.done")} onPress={onClose} />}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.xl },
  footer: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
