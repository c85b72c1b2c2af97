import { type ReactElement, useState } from "react";

import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";
import { toggleItem } from "../../utils/collections";
import { SelectionSheet, type SelectionSheetProps } from "../sheets/SelectionSheet";

interface SheetFieldProps
  extends FieldProps, Pick<SelectionSheetProps, "options" | "createAction"> {
  placeholder?: string;
}

type SelectionProps = Pick<SelectionSheetProps, "selectedValues" | "isMultiple" | "onSelect">;

function SheetField({
  options,
  createAction,
  selectedValues,
  isMultiple,
  onSelect,
  ...fieldProps
}: SheetFieldProps & SelectionProps & { onClear?(): void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label)
    .join(", ");
  return (
    <>
      <PickerField {...fieldProps} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectionSheet
          title={fieldProps.label}
          options={options}
          createAction={createAction}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export interface SelectFieldProps extends SheetFieldProps {
  value: string | null;
  isOptional?: boolean;
  onChange(value: string | null): void;
}

/** Chooses one record from a searchable sheet. */
export function SelectField({
  value,
  isOptional,
  onChange,
  ...props
}: SelectFieldProps): ReactElement {
  return (
    <SheetField
      {...props}
      selectedValues={value ? [value] : []}
      onSelect={onChange}
      onClear={isOptional ? (): void => onChange(null) : undefined}
    />
  );
}

export interface MultiSelectFieldProps extends SheetFieldProps {
  value: readonly string[];
  onChange(value: string[]): void;
}

export function MultiSelectField({
  value,
  onChange,
  ...props
}: MultiSelectFieldProps): ReactElement {
  return (
    <SheetField
      {...props}
      isMultiple
      selectedValues={value}
      onSelect={(toggledValue) => onChange(toggleItem(value, toggledValue))}
    />
  );
}
