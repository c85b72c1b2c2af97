import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";
import { toIsoDate } from "../../domain/calendar";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useStore";

/** A time is picked on this day, which has no daylight-saving change. */
const TIME_PICKER_DATE = "2000-01-15";

export interface DateTimeFieldProps extends FieldProps {
  /** The value is `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  mode: "date" | "time";
  value: string | null;
  placeholder?: string;
  isOptional?: boolean;
  onChange(value: string | null): void;
}

export function DateTimeField({
  mode,
  value,
  isOptional,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DatePicker } = useServices().device;
  const { formatDate } = useFormatter();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const isDate = mode === "date";

  function openPicker(): void {
    const isoValue = isDate ? value : value && `${TIME_PICKER_DATE}T${value}`;
    // iOS would bring the keyboard back when the picker closes.
    Keyboard.dismiss();
    setPickerValue(isoValue ? parseISO(isoValue) : new Date());
  }

  function confirmValue(pickedValue: Date): void {
    setPickerValue(null);
    onChange(isDate ? toIsoDate(pickedValue) : lightFormat(pickedValue, "HH:mm"));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={value && isDate ? formatDate(value) : (value ?? "")}
        icon={isDate ? "calendar-blank-outline" : "clock-outline"}
        onPress={openPicker}
        onClear={isOptional ? (): void => onChange(null) : undefined}
      />
      {pickerValue && (
        <DatePicker
          mode={mode}
          label={fieldProps.label}
          value={pickerValue}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
