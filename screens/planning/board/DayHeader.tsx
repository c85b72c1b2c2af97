import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { Board } from "./useBoard";
import { AppText } from "../../../components";
import { layout } from "../../../constants/styles";
import { DAY_HEADER_HEIGHT, MAX_BOARD_FONT_SCALE } from "../../../domain/planning/geometry";
import { useFormatter } from "../../../hooks/useFormatter";
import { useToday } from "../../../hooks/useToday";

interface DayHeaderProps {
  board: Board;
  scrollX: SharedValue<number>;
}

/** Stays above the rows and follows them sideways. */
export function DayHeader({ board: { plan, geometry }, scrollX }: DayHeaderProps): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday();
  const width = geometry.dayWidth * plan.dates.length;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={[styles.header, { marginLeft: geometry.nameWidth }]}>
      <Animated.View style={[styles.days, { width }, scrollStyle]}>
        {plan.dates.map((date) => (
          <AppText
            key={date}
            variant="caption"
            weight={date === today ? "bold" : "regular"}
            color={date === today ? "primary" : "textSecondary"}
            align="center"
            maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}
            style={layout.fill}
          >
            {`${formatDate(date, "weekday")} ${formatDate(date, "day")}`}
          </AppText>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: DAY_HEADER_HEIGHT, justifyContent: "center", overflow: "hidden" },
  days: { flexDirection: "row" },
});
