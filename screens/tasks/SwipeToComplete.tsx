import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText, Icon } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const COMPLETION_DISTANCE = 96;

function SwipeBackground({ side }: { side: "flex-start" | "flex-end" }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.successContainer;
  return (
    <View
      aria-hidden
      style={[layout.row, styles.background, { backgroundColor, justifyContent: side }]}
    >
      <Icon name="check" color="success" />
      <AppText weight="semibold" color="success">
        {t("tasks.complete")}
      </AppText>
    </View>
  );
}

interface SwipeToCompleteProps {
  onComplete(): void;
  children: ReactNode;
}

/** Slides its row out to either side. It stays open, so the row must then leave the list. */
export function SwipeToComplete({ onComplete, children }: SwipeToCompleteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Swipeable
      leftThreshold={COMPLETION_DISTANCE}
      rightThreshold={COMPLETION_DISTANCE}
      renderLeftActions={() => <SwipeBackground side="flex-start" />}
      renderRightActions={() => <SwipeBackground side="flex-end" />}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableWillOpen={onComplete}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, paddingHorizontal: spacing.lg },
});
