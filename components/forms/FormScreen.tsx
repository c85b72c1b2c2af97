import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { ErrorScroller } from "./ErrorScroller";
import { FocusChain } from "./FocusChain";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { AppText } from "../basics/AppText";
import { Button } from "../basics/Button";
import { IconButton } from "../basics/IconButton";
import { Notice } from "../feedback/Notice";
import { BottomBar } from "../layout/BottomBar";
import { ScreenLayout } from "../layout/ScreenLayout";
import { TopBar } from "../layout/TopBar";
import { useBottomInset } from "../layout/useBottomInset";

/** Fits an error of three lines between the focused input and the bottom bar. */
const ERROR_CLEARANCE = 68;

interface FormScreenProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  subtitle?: string;
  status?: ReactNode;
  actions?: ReactNode;
  submitLabel?: string;
  /** Shows the submit button in the error color. */
  isDestructive?: boolean;
  /** A live result above the submit button. */
  summary?: ReactNode;
  isDeletedElsewhere?: boolean;
  /** Resolve to `false` to stay on the screen, for example after `form.setError`. */
  onSubmit(values: Output): Promise<boolean | void>;
  /** Runs after a successful submit. The default goes back. */
  onSaved?(): void;
  /** Adds a delete button. Resolve to `false` to stay on the screen. */
  onDelete?(): Promise<boolean | void>;
  children: ReactNode;
}

/** A form whose fields and submit button stay above the keyboard, and that guards its input. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  title,
  subtitle,
  status,
  actions,
  submitLabel,
  isDestructive = false,
  summary,
  isDeletedElsewhere = false,
  onSubmit,
  onSaved,
  onDelete,
  children,
}: FormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [barHeight, setBarHeight] = useState(0);
  const { isDirty, errors } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);

  async function saveValues(values: Output): Promise<void> {
    // The screen stays mounted while it slides away, and must not save a second time.
    if (navigation.isFocused() && (await onSubmit(values)) !== false) {
      allowLeaving();
      (onSaved ?? navigation.goBack)();
    }
  }

  function announceErrors(): void {
    AccessibilityInfo.announceForAccessibility(t("validation.checkFields"));
  }

  const [submitForm, isSubmitting] = useAction(() =>
    form.handleSubmit(saveValues, announceErrors)(),
  );
  const [deleteRecord] = useAction(async () => {
    if (navigation.isFocused() && (await onDelete?.()) !== false) {
      allowLeaving();
      navigation.goBack();
    }
  });

  const barActions = (
    <>
      {actions}
      {onDelete && (
        <IconButton icon="trash-can-outline" label={t("common.delete")} onPress={deleteRecord} />
      )}
    </>
  );
  return (
    <FormProvider {...form}>
      <ScreenLayout
        topBar={<TopBar title={title} subtitle={subtitle} status={status} actions={barActions} />}
      >
        {isDeletedElsewhere && (
          <Notice isStrip tone="error" message={t("common.deletedElsewhere")} />
        )}
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={barHeight + ERROR_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <ErrorScroller scrollRef={scrollRef} style={[styles.content, layout.readableWidth]}>
            <FocusChain>{children}</FocusChain>
          </ErrorScroller>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height - bottomInset)}>
            <BottomBar>
              {summary}
              {Object.keys(errors).length > 0 && (
                <AppText variant="caption" color="error" align="center">
                  {t("validation.checkFields")}
                </AppText>
              )}
              <Button
                variant={isDestructive ? "destructiveFilled" : "primary"}
                label={submitLabel ?? t("common.save")}
                isDisabled={isDeletedElsewhere}
                isBusy={isSubmitting}
                onPress={submitForm}
              />
            </BottomBar>
          </View>
        </KeyboardStickyView>
      </ScreenLayout>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});
