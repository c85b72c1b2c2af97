import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { layout } from "../../constants/styles";
import { useIsNarrowLayout } from "../layout/useTextSize";

/** Fields in columns of equal width, or stacked in a narrow layout. */
export function FieldColumns({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={isNarrow ? layout.stack : layout.fieldRow}>
      {Children.map(children, (field) => (
        <View style={!isNarrow && layout.fill}>{field}</View>
      ))}
    </View>
  );
}
