import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";

/** Of the window's height. Larger text scrolls, so that the buttons stay visible. */
const MAX_HEIGHT_FRACTION = 0.7;

interface DialogTextProps {
  title: string;
  message: string;
}

/** A dialog's title and message. A divider and the scroll indicator mark text that overflows. */
export function DialogText({ title, message }: DialogTextProps): ReactElement {
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const scrollRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > maxHeight;

  useEffect(() => {
    // iOS ignores `persistentScrollbar`.
    if (isOverflowing) {
      scrollRef.current?.flashScrollIndicators();
    }
  }, [isOverflowing]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        persistentScrollbar
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={{ maxHeight }}
        contentContainerStyle={styles.texts}
      >
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </ScrollView>
      {isOverflowing && <View style={[styles.divider, { backgroundColor: colors.outline }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.lg, padding: spacing.xl },
  divider: { height: 1, marginBottom: spacing.sm },
});
