/** The fields of the design system, connected to React Hook Form. */
import type { ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { DateTimeField, type DateTimeFieldProps } from "./DateTimeField";
import { EnumField, type EnumFieldProps } from "./EnumField";
import {
  MultiSelectField,
  type MultiSelectFieldProps,
  SelectField,
  type SelectFieldProps,
} from "./SelectField";
import { SwitchRow, type SwitchRowProps } from "./SwitchRow";
import { TextField, type TextFieldProps } from "./TextField";
import type { SingleChoiceProps } from "../controls/ChipRow";
import { SegmentedControl } from "../controls/SegmentedControl";

interface Binding<Values extends FieldValues, Output> {
  control?: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Omit<Props, "value" | "onChange"> &
  Binding<Values, Output>;

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

function useFieldBinding<Value, Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): FieldBinding<Value> {
  const { field, fieldState } = useController(binding);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps, Values, Output>): ReactElement {
  return <SelectField {...useFieldBinding({ control, name })} {...props} />;
}

export function FormMultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<MultiSelectFieldProps, Values, Output>): ReactElement {
  return <MultiSelectField {...useFieldBinding({ control, name })} {...props} />;
}

export function FormEnumField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<EnumFieldProps<string>, Values, Output>): ReactElement {
  return <EnumField<string> {...useFieldBinding({ control, name })} {...props} />;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateTimeFieldProps, Values, Output>): ReactElement {
  return <DateTimeField {...useFieldBinding({ control, name })} {...props} />;
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SingleChoiceProps<string>, Values, Output>): ReactElement {
  return (
    <SegmentedControl {...useFieldBinding<string, Values, Output>({ control, name })} {...props} />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, Values, Output>): ReactElement {
  return <SwitchRow {...useFieldBinding<boolean, Values, Output>({ control, name })} {...props} />;
}
