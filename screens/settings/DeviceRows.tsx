import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup, SelectionSheet, SwitchRow } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { toLanguage } from "../../locales";
import type { Preferences } from "../../store/preferencesSlice";
import { savePreferences } from "../../store/thunks/preferenceThunks";
import { AppLockRow } from "../appLock/AppLockRow";

export function DeviceRows(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const [saveChanges] = useAction((changes: Partial<Preferences>) =>
    dispatch(savePreferences(changes)),
  );
  const languageChoice = preferences.language ?? "device";
  const languageLabels = {
    device: t("settings.deviceLanguage"),
    ...t("settings.languages", { returnObjects: true }),
  };

  return (
    <>
      <RowGroup>
        <ListRow
          icon="translate"
          title={t("settings.language")}
          subtitle={languageLabels[languageChoice]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <AppLockRow />
        <SwitchRow
          icon="bug-outline"
          label={t("crash.reports")}
          hint={t("crash.reportsHint")}
          value={preferences.isCrashReportingEnabled}
          onChange={(isCrashReportingEnabled) => saveChanges({ isCrashReportingEnabled })}
        />
      </RowGroup>
      {isLanguageSheetOpen && (
        <SelectionSheet
          title={t("settings.language")}
          options={Object.entries(languageLabels).map(([value, label]) => ({ value, label }))}
          selectedValues={[languageChoice]}
          onSelect={(value) =>
            saveChanges({ language: value === "device" ? null : toLanguage(value) })
          }
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </>
  );
}
