import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu } from "../../components";
import { COLLECTION_PATHS } from "../../constants/collections";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectIsOnline } from "../../store/connectionSlice";
import { shareServerExport } from "../../store/thunks/shareThunks";

export function ImportMenu({ target }: { target: "contacts" | "catalogItems" }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { language } = useFormatter();
  const description = useAppSelector(selectIsOnline) ? undefined : t("common.onlineOnly");
  const title = t(target === "contacts" ? "common.tabs.Contacts" : "more.catalog");
  const [exportRecords] = useAction(() =>
    dispatch(
      shareServerExport(`/exports${COLLECTION_PATHS[target]}?language=${language}`, {
        name: `${title}.csv`,
        mime: "text/csv",
      }),
    ),
  );

  return (
    <ActionMenu
      title={title}
      actions={[
        target === "catalogItems" && {
          label: t("imports.articles.title"),
          icon: "store-search-outline",
          description,
          onPress: () => navigation.navigate("SupplierArticles"),
        },
        {
          label: t(`imports.titles.${target}`),
          icon: "file-import-outline",
          description,
          onPress: () => navigation.navigate("Import", { target }),
        },
        {
          label: t("imports.exportCsv"),
          icon: "file-export-outline",
          description,
          onPress: exportRecords,
        },
      ]}
    />
  );
}
