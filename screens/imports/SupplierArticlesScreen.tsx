import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SupplierArticleResults } from "./SupplierArticleResults";
import {
  BarControls,
  EmptyState,
  ErrorState,
  ListSkeleton,
  ScreenLayout,
  SearchField,
  TopBar,
} from "../../components";
import { MIN_ARTICLE_QUERY_LENGTH } from "../../constants/limits";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useServerQuery } from "../../hooks/useServerQuery";
import type { Schemas } from "../../types/records";

const SEARCH_DELAY_MS = 250;

export function SupplierArticlesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const searchedQuery = useDebouncedValue(query.trim(), SEARCH_DELAY_MS);
  // Returning from an import may bring a new supplier.
  const {
    data: suppliers,
    error,
    reload,
  } = useServerQuery<Schemas["SupplierRead"][]>("/suppliers", {
    isCached: true,
    version: useIsFocused(),
  });
  const importAction = {
    label: t("imports.titles.supplierArticles"),
    onPress: (): void => navigation.navigate("Import", { target: "supplierArticles" }),
  };

  function renderContent(): ReactElement {
    if (!suppliers) {
      return error ? <ErrorState error={error} onRetry={reload} /> : <ListSkeleton />;
    }
    if (suppliers.length === 0) {
      return (
        <EmptyState
          illustration="store-outline"
          title={t("imports.articles.emptyTitle")}
          message={t("imports.start.supplierArticles.message")}
          action={importAction}
        />
      );
    }
    if (searchedQuery.length < MIN_ARTICLE_QUERY_LENGTH) {
      return (
        <EmptyState
          illustration="store-search-outline"
          title={t("imports.articles.searchTitle")}
          message={t("imports.articles.searchMessage", {
            suppliers: suppliers.map(({ name }) => name).join(", "),
          })}
          secondaryAction={importAction}
        />
      );
    }
    return <SupplierArticleResults query={searchedQuery} onReset={() => setQuery("")} />;
  }

  const topBar = (
    <TopBar title={t("imports.articles.title")}>
      {Boolean(suppliers?.length) && (
        <BarControls>
          <SearchField
            placeholder={t("imports.articles.search")}
            value={query}
            onChange={setQuery}
          />
        </BarControls>
      )}
    </TopBar>
  );
  return <ScreenLayout topBar={topBar}>{renderContent()}</ScreenLayout>;
}
