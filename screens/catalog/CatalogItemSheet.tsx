import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CatalogItemRow } from "./CatalogItemRow";
import {
  AppText,
  BarControls,
  BottomSheet,
  Button,
  RecyclingList,
  SearchField,
} from "../../components";
import { spacing } from "../../constants/theme";
import { ITEM_KINDS, type ItemKind, searchCatalog } from "../../domain/catalog";
import { useAppSelector } from "../../hooks/useStore";
import { selectSortedCatalog } from "../../store/selectors/listSelectors";
import type { CatalogItem } from "../../types/records";
import { sortBy } from "../../utils/collections";

interface CatalogItemSheetProps {
  title?: string;
  /** The default is every kind. */
  kinds?: readonly ItemKind[];
  /** These items come first, in this order. */
  recentItemIds?: readonly string[];
  onSelect(item: CatalogItem): void;
  /** Receives the search text, as a proposal for the free item's name. */
  onSelectFreeItem(name: string): void;
  /** Also called before `onSelect` and `onSelectFreeItem`. */
  onClose(): void;
}

function moveRecentItemsFirst(
  items: CatalogItem[],
  recentIds: readonly string[] = [],
): CatalogItem[] {
  const recentIdSet = new Set(recentIds);
  const recentItems = items.filter(({ id }) => recentIdSet.has(id));
  const otherItems = items.filter(({ id }) => !recentIdSet.has(id));
  return [...sortBy(recentItems, ({ id }) => recentIds.indexOf(id)), ...otherItems];
}

/** Chooses an active catalogue item, or a free item. */
export function CatalogItemSheet({
  title,
  kinds = ITEM_KINDS,
  recentItemIds,
  onSelect,
  onSelectFreeItem,
  onClose,
}: CatalogItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const catalog = useAppSelector(selectSortedCatalog);
  const items = useMemo(
    () =>
      moveRecentItemsFirst(
        catalog.filter((item) => item.active && kinds.includes(item.kind)),
        recentItemIds,
      ),
    [catalog, kinds, recentItemIds],
  );
  const matches = useMemo(() => searchCatalog(items, deferredQuery), [items, deferredQuery]);
  const hasItems = items.length > 0;
  const name = query.trim();

  return (
    <BottomSheet title={title ?? t("catalog.choose")} isTall={hasItems} onClose={onClose}>
      {hasItems && (
        <BarControls>
          <SearchField placeholder={t("catalog.search")} value={query} onChange={setQuery} />
        </BarControls>
      )}
      {matches.length === 0 && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {t(hasItems ? "catalog.noMatch" : "catalog.noItemsToChoose")}
        </AppText>
      )}
      {hasItems && (
        <RecyclingList
          data={matches}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <CatalogItemRow
              item={item}
              onPress={() => {
                onClose();
                onSelect(item);
              }}
            />
          )}
        />
      )}
      <Button
        variant="tonal"
        icon="pencil-outline"
        label={name ? t("catalog.freeItemNamed", { name }) : t("catalog.freeItem")}
        style={styles.freeItem}
        onPress={() => {
          onClose();
          onSelectFreeItem(name);
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.xl },
  freeItem: { margin: spacing.lg, marginTop: spacing.sm },
});
