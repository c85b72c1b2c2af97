import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { G, Path, Text } from "react-native-svg";

import { fontFamilies } from "../../constants/theme";
import type { Variable } from "../../domain/formula";
import { useTheme } from "../../hooks/useTheme";

/** On a smaller phone, the diagram would push the dimension fields out of view. */
const MIN_WINDOW_HEIGHT = 700;

const OUTLINE_PATH = "M40 32 86 2h104v66l-46 30H40z";
const INNER_EDGES_PATH = "M40 32h104v66M144 32l46-30";

const DIMENSION_LINES = [
  { variable: "l", path: "M40 107h104M40 103v8M144 103v8", x: 92, y: 123 },
  { variable: "w", path: "M153 104l46-30M151 101l4 6M197 71l4 6", x: 187, y: 103 },
  { variable: "h", path: "M28 32v66M24 32h8M24 98h8", x: 13, y: 70 },
] as const;

interface RoomDiagramProps {
  variables: readonly Variable[];
  focusedVariable: Variable | null;
}

/** A room with a dimension line for each length that is needed. */
export function RoomDiagram({ variables, focusedVariable }: RoomDiagramProps): ReactElement | null {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const lines = DIMENSION_LINES.filter(({ variable }) => variables.includes(variable));
  if (lines.length === 0 || height < MIN_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width={210} height={126} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G stroke={colors.primary} strokeWidth={1.75}>
          <Path d={OUTLINE_PATH} fill={colors.primaryContainer} />
          <Path d={INNER_EDGES_PATH} />
        </G>
        {lines.map(({ variable, path, x, y }) => {
          const isFocused = variable === focusedVariable;
          return (
            <G key={variable}>
              <Path
                d={path}
                stroke={isFocused ? colors.accent : colors.fieldOutline}
                strokeWidth={isFocused ? 3 : 1}
              />
              <Text
                x={x}
                y={y}
                textAnchor="middle"
                fontFamily={fontFamilies.semibold}
                fontSize={14}
                fill={isFocused ? colors.warning : colors.textSecondary}
              >
                {variable}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: "center" },
});
