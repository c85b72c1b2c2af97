import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import type { DatePickerProps } from "../../types/device";

const MONDAY = 1;

export function DatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={value}
      // iOS takes the 24-hour clock from the locale, Android from `is24Hour`.
      locale={i18n.language === "de" ? "de_DE" : "en_GB"}
      is24Hour
      firstDayOfWeek={MONDAY}
      confirmTextIOS={t("common.done")}
      cancelTextIOS={t("common.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
