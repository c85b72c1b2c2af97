import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { CatalogItemRow } from "./CatalogItemRow";
import {
  BarControls,
  ChipRow,
  EmptyState,
  FloatingButton,
  type ListSection,
  NoResults,
  RecordList,
  ScreenLayout,
  SearchField,
  TopBar,
} from "../../components";
import { searchCatalog } from "../../domain/catalog";
import { useFormatter } from "../../hooks/useFormatter";
import { usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectSortedCatalog } from "../../store/selectors/listSelectors";
import type { CatalogItem } from "../../types/records";
import { groupBy, sortByName } from "../../utils/collections";
import { ImportMenu } from "../imports/ImportMenu";

type CatalogSection = Required<ListSection<CatalogItem>>;

/** Returns one section for each trade, then the items without a trade, then the inactive ones. */
function useCatalogSections(catalog: readonly CatalogItem[]): CatalogSection[] {
  const { t } = useTranslation();
  const { formatTrade } = useFormatter();
  return useMemo(() => {
    const itemsByTrade = groupBy(
      catalog.filter((item) => item.active),
      (item) => item.trade,
    );
    const trades = [...sortByName([...itemsByTrade.keys()].filter(Boolean), formatTrade), ""];
    const tradeSections = trades.map((trade) => ({
      key: `trade:${trade}`,
      header: { title: formatTrade(trade) || t("catalog.noTrade") },
      items: itemsByTrade.get(trade) ?? [],
    }));
    const inactiveSection = {
      key: "inactive",
      header: { title: t("catalog.inactive") },
      items: catalog.filter((item) => !item.active),
    };
    return [...tradeSections, inactiveSection].filter((section) => section.items.length > 0);
  }, [catalog, formatTrade, t]);
}

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  const { formatNumber } = useFormatter();
  const [query, setQuery] = useState("");
  const [sectionKey, setSectionKey] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);
  const catalog = useAppSelector(selectSortedCatalog);
  const sections = useCatalogSections(catalog);
  const matchingSections = useMemo(
    () =>
      sections
        .filter(({ key }) => sectionKey === null || key === sectionKey)
        .map((section) => ({ ...section, items: searchCatalog(section.items, deferredQuery) })),
    [sections, sectionKey, deferredQuery],
  );
  const openForm = (recordId?: string): void =>
    navigation.navigate("CatalogItemForm", { recordId });
  const actions = canManage && <ImportMenu target="catalogItems" />;

  if (catalog.length === 0) {
    const openImport = (): void => navigation.navigate("Import", { target: "catalogItems" });
    return (
      <ScreenLayout topBar={<TopBar title={t("catalog.title")} actions={actions} />}>
        <EmptyState
          illustration="book-open-outline"
          title={t("catalog.empty.title")}
          message={t(canManage ? "catalog.empty.message" : "catalog.empty.workerMessage")}
          action={canManage && { label: t("catalog.add"), icon: "plus", onPress: openForm }}
          secondaryAction={canManage && { label: t("catalog.import"), onPress: openImport }}
        />
      </ScreenLayout>
    );
  }

  const filterOptions = [
    { value: null, label: t("common.all") },
    ...sections.map(({ key, header }) => ({ value: key, label: header.title })),
  ];
  const subtitle = t("catalog.itemCount", {
    count: catalog.length,
    formattedCount: formatNumber(catalog.length),
  });
  const topBar = (
    <TopBar title={t("catalog.title")} subtitle={subtitle} actions={actions}>
      <BarControls>
        <SearchField placeholder={t("catalog.search")} value={query} onChange={setQuery} />
        <ChipRow
          label={t("common.trade")}
          options={filterOptions}
          value={sectionKey}
          onChange={setSectionKey}
        />
      </BarControls>
    </TopBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      {matchingSections.some(({ items }) => items.length > 0) ? (
        <RecordList
          key={sectionKey}
          sections={matchingSections}
          renderItem={(item) => (
            <CatalogItemRow
              item={item}
              onPress={canManage ? (): void => openForm(item.id) : undefined}
            />
          )}
        />
      ) : (
        <NoResults
          onReset={() => {
            setQuery("");
            setSectionKey(null);
          }}
        />
      )}
      {canManage && <FloatingButton label={t("catalog.new")} onPress={openForm} />}
    </ScreenLayout>
  );
}
