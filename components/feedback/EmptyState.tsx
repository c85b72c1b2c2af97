import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Illustration, type IllustrationName } from "./Illustration";
import { spacing } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import { type Action, Button } from "../basics/Button";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** `false` hides the button, for a user who may not act. */
  action?: Action | false;
  secondaryAction?: Action | false;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} style={styles.button} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { gap: spacing.sm, width: "100%", maxWidth: 320 },
  actions: { gap: spacing.xs, maxWidth: "100%" },
  button: { paddingHorizontal: 20 },
});
