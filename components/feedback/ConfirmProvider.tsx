import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { Modal } from "react-native-paper";

import { DialogText } from "./DialogText";
import { layout } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { Button } from "../basics/Button";
import { CoveredView } from "../layout/CoveredView";
import { SheetHost } from "../sheets/SheetHost";

const MAX_DIALOG_WIDTH = 420;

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
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  // On iOS, Paper applies `maxWidth` to the content but not to the surface behind it.
  const dialogWidth = Math.min(width - 2 * spacing.xl, MAX_DIALOG_WIDTH);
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
      <CoveredView isCovered={question !== null}>
        {/* Hosting sheets here gives them this context, and puts the dialog above them. */}
        <SheetHost>{children}</SheetHost>
      </CoveredView>
      {question && (
        // Paper's `Dialog` would give the backdrop an English label.
        <Modal
          visible
          overlayAccessibilityLabel={t("common.close")}
          onDismiss={() => answerQuestion(false)}
          contentContainerStyle={[
            styles.dialog,
            { width: dialogWidth, backgroundColor: colors.surface, borderColor: colors.outline },
          ]}
          testID="dialog"
        >
          <DialogText title={question.title} message={question.message} />
          <View style={styles.actions}>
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
              style={layout.shrink}
            />
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: "center", borderRadius: radii.sheet, borderWidth: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
