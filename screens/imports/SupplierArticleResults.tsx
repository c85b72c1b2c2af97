import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SupplierArticleSheet } from "./SupplierArticleSheet";
import {
  AppText,
  ErrorState,
  ListRow,
  ListSkeleton,
  NoResults,
  Notice,
  RecordList,
} from "../../components";
import { MAX_ARTICLE_RESULTS } from "../../constants/limits";
import { layout } from "../../constants/styles";
import type { SupplierArticle } from "../../domain/supplierArticles";
import { useFormatter } from "../../hooks/useFormatter";
import { useServerQuery } from "../../hooks/useServerQuery";

export function SupplierArticleResults({
  query,
  onReset,
}: {
  query: string;
  onReset(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const {
    data: articles,
    error,
    reload,
  } = useServerQuery<SupplierArticle[]>("/supplier-articles", { query: { query } });
  const [openArticle, setOpenArticle] = useState<SupplierArticle | null>(null);

  if (!articles) {
    return error ? <ErrorState error={error} onRetry={reload} /> : <ListSkeleton />;
  }
  if (articles.length === 0) {
    return <NoResults onReset={onReset} />;
  }
  return (
    <>
      <RecordList
        items={articles.map((article) => ({
          ...article,
          id: `${article.supplierName} · ${article.articleNumber}`,
        }))}
        footer={
          articles.length === MAX_ARTICLE_RESULTS && (
            <Notice message={t("imports.articles.moreResults")} />
          )
        }
        renderItem={(article) => (
          <ListRow
            title={article.name}
            subtitle={article.id}
            value={article.purchasePrice === null ? undefined : formatMoney(article.purchasePrice)}
            aside={
              article.purchasePrice === null && (
                <AppText variant="small" color="warning" style={layout.rightAligned}>
                  {t("usages.noPrice")}
                </AppText>
              )
            }
            trailing={null}
            onPress={() => setOpenArticle(article)}
          />
        )}
      />
      {openArticle && (
        <SupplierArticleSheet article={openArticle} onClose={() => setOpenArticle(null)} />
      )}
    </>
  );
}
