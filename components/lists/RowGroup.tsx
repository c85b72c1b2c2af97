import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { GroupedRow } from "./GroupedRow";

/** A card with a few rows. Use `RecordList` when their number is unbounded. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
