import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  AppText,
  BottomSheet,
  Button,
  FormTextField,
  SheetBody,
  showToast,
} from "../../components";
import {
  buildArticleCopy,
  findCopiedItem,
  type SupplierArticle,
} from "../../domain/supplierArticles";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useCompany } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import { optionalPrice, requireNumber } from "../../utils/validators";

const priceSchema = z.object({ unitPrice: requireNumber(optionalPrice) });

interface SupplierArticleSheetProps {
  article: SupplierArticle;
  onClose(): void;
}

export function SupplierArticleSheet({
  article,
  onClose,
}: SupplierArticleSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatPriceInput, formatMoney, formatNumber } = useFormatter();
  const markup = formatNumber(useCompany().materialMarkupPct ?? 0);
  const items = useCompanyRecords("catalogItems");
  const form = useValidatedForm(priceSchema, { unitPrice: formatPriceInput(article.salePrice) });

  async function copyArticle({ unitPrice }: z.output<typeof priceSchema>): Promise<void> {
    await dispatch(enqueueWrite(buildArticleCopy(article, unitPrice, items)));
    showToast(t("imports.articles.copied"));
    onClose();
  }

  const [submitForm] = useAction(() =>
    form.handleSubmit(copyArticle, () => form.setFocus("unitPrice"))(),
  );

  return (
    <BottomSheet title={article.name} onClose={onClose}>
      <SheetBody>
        <AppText variant="small" color="textSecondary">
          {`${article.supplierName} · ${article.articleNumber}`}
        </AppText>
        {article.description !== "" && (
          <AppText variant="small" numberOfLines={8}>
            {article.description}
          </AppText>
        )}
        <FormTextField
          control={form.control}
          name="unitPrice"
          kind="decimal"
          label={t("imports.articles.salePrice")}
          suffix={`€ / ${article.unitLabel || t(`common.units.${article.unit}`)}`}
          hint={
            article.purchasePrice === null
              ? t("imports.articles.onRequest")
              : t("imports.articles.markupHint", {
                  price: formatMoney(article.purchasePrice),
                  markup,
                })
          }
          onSubmitEditing={submitForm}
        />
        <Button
          label={t(
            findCopiedItem(article, items)
              ? "imports.articles.updatePrice"
              : "imports.articles.copy",
          )}
          onPress={submitForm}
        />
      </SheetBody>
    </BottomSheet>
  );
}
