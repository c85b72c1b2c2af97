/** The parts of a company settings screen. An owner gets fields; everyone else reads the values. */
import type { ReactElement, ReactNode } from "react";
import { type FieldValues, FormProvider, type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  FormEnumField,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  Notice,
  RowGroup,
  ScreenLayout,
  ScrollBody,
  SectionHeader,
  type TextFieldProps,
  TopBar,
} from "../../components";
import { spacing } from "../../constants/theme";
import { usePermissions } from "../../hooks/useSession";
import type { Schemas } from "../../types/records";

interface SettingsFormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  onSubmit(values: Output): Promise<void>;
  children: ReactNode;
}

interface SettingProps {
  name: keyof Schemas["CompanyUpdate"];
  label: string;
  hint?: string;
}

export function SettingsForm<Input extends FieldValues, Output>(
  props: SettingsFormProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  if (usePermissions().canAdminister) {
    return <FormScreen {...props} />;
  }
  return (
    <ScreenLayout topBar={<TopBar title={props.title} />}>
      <Notice isStrip icon="lock-outline" message={t("settings.ownerOnly")} />
      <ScrollBody>
        <FormProvider {...props.form}>{props.children}</FormProvider>
      </ScrollBody>
    </ScreenLayout>
  );
}

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { canAdminister } = usePermissions();
  return (
    <>
      <SectionHeader title={title} />
      {canAdminister ? children : <RowGroup>{children}</RowGroup>}
    </>
  );
}

export function SettingValue({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.value}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable color={text ? "text" : "textSecondary"}>
        {text || t("settings.notSet")}
      </AppText>
    </View>
  );
}

export function TextSetting(props: SettingProps & TextFieldProps): ReactElement {
  const value: string = useWatch({ name: props.name });
  if (usePermissions().canAdminister) {
    return <FormTextField {...props} />;
  }
  const text = value && props.suffix ? `${value} ${props.suffix}` : value;
  return <SettingValue label={props.label} text={text} />;
}

export function ChoiceSetting({
  labelsByValue,
  ...props
}: SettingProps & { labelsByValue: Record<string, string> }): ReactElement {
  const currentValue: string = useWatch({ name: props.name });
  const text = labelsByValue[currentValue] ?? currentValue;
  if (!usePermissions().canAdminister) {
    return <SettingValue label={props.label} text={text} />;
  }
  const entries = Object.entries({ ...labelsByValue, [currentValue]: text });
  return <FormEnumField {...props} options={entries.map(([value, label]) => ({ value, label }))} />;
}

export function SwitchSetting(props: SettingProps): ReactElement {
  const { t } = useTranslation();
  const isOn: boolean = useWatch({ name: props.name });
  if (!usePermissions().canAdminister) {
    return <SettingValue label={props.label} text={t(isOn ? "settings.yes" : "settings.no")} />;
  }
  return (
    <RowGroup>
      <FormSwitchRow {...props} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  value: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
