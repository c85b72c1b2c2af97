import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { radii, spacing, typography } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import { Button } from "../basics/Button";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** `null` hides the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;
type OpenQuestion = Question & { resolve(isConfirmed: boolean): void };

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Returns a function that shows a dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  const confirm = useCallback<Confirm>((nextQuestion) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ ...nextQuestion, resolve }));
  }, []);

  function answerQuestion(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* A host of its own gives sheets this context, and puts the dialog above them. */}
      <Portal.Host>{children}</Portal.Host>
      {question && (
        <Dialog
          visible
          onDismiss={() => answerQuestion(false)}
          style={styles.dialog}
          testID="dialog"
        >
          <Dialog.Title style={typography.headline}>{question.title}</Dialog.Title>
          <Dialog.Content>
            <AppText color="textSecondary">{question.message}</AppText>
          </Dialog.Content>
          <Dialog.Actions style={styles.actions}>
            {question.cancelLabel !== null && (
              <Button
                variant="text"
                label={question.cancelLabel ?? t("common.cancel")}
                onPress={() => answerQuestion(false)}
              />
            )}
            <Button
              variant={question.isDestructive ? "destructive" : "text"}
              label={question.confirmLabel}
              onPress={() => answerQuestion(true)}
            />
          </Dialog.Actions>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: { width: "88%", maxWidth: 420, alignSelf: "center", borderRadius: radii.sheet },
  actions: { flexWrap: "wrap", paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
