import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { GroupedRow } from "./GroupedRow";
import { RecyclingList } from "./RecyclingList";
import { SectionHeader, type SectionHeaderProps } from "./SectionHeader";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { FLOATING_BUTTON_CLEARANCE } from "../layout/FloatingButton";
import { useBottomInset } from "../layout/useBottomInset";
import { useSyncRefreshControl } from "../layout/useSyncRefreshControl";

export interface ListSection<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
}

interface RecordListProps<Item> {
  /** Pass either `items` or `sections`. */
  items?: readonly Item[];
  sections?: readonly ListSection<Item>[];
  renderItem(item: Item): ReactElement;
  /** "rows" joins a section's items into one card; "cards" only spaces them. */
  variant?: "rows" | "cards";
  /** Lets pictures use the whole width of a tablet. */
  isFullWidth?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  listRef?: Ref<RecordListRef<Item>>;
}

export type RecordListRef<Item> = FlashListRef<Entry<Item>>;

type Entry<Item> =
  | { type: "header"; key: string; header: SectionHeaderProps }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSection<Item extends { id: string }>({
  key,
  header,
  items,
}: ListSection<Item>): Entry<Item>[] {
  const itemEntries = items.map((item, index): Entry<Item> => ({
    type: "item",
    key: `${key}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header && items.length > 0
    ? [{ type: "header", key, header }, ...itemEntries]
    : itemEntries;
}

/** A virtualized list with pull-to-refresh. Rows are recycled, so they must keep no state. */
export function RecordList<Item extends { id: string }>({
  items,
  sections,
  renderItem,
  variant = "rows",
  isFullWidth = false,
  header,
  footer,
  listRef,
}: RecordListProps<Item>): ReactElement {
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;
  const entryStyle = [styles.entry, !isFullWidth && layout.readableWidth];
  const entries = useMemo(
    () => (sections ?? [{ key: "all", items: items ?? [] }]).flatMap(flattenSection),
    [items, sections],
  );

  function renderEntry({ item: entry }: { item: Entry<Item> }): ReactElement {
    if (entry.type === "item" && variant === "rows") {
      return (
        <View style={[entryStyle, entry.isLast && styles.spaced]}>
          <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderItem(entry.item)}
          </GroupedRow>
        </View>
      );
    }
    return (
      <View style={[entryStyle, styles.spaced]}>
        {entry.type === "header" ? <SectionHeader {...entry.header} /> : renderItem(entry.item)}
      </View>
    );
  }

  return (
    <RecyclingList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={
        header ? <View style={[entryStyle, styles.spaced]}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={[entryStyle, styles.spaced]}>{footer}</View> : null
      }
      contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom }}
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: spacing.lg, gap: spacing.md },
  spaced: { paddingBottom: spacing.md },
});
