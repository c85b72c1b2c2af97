import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";

interface CellProps extends ViewProps {
  index: number;
  ref: Ref<View>;
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * Layout events are asynchronous, so one can arrive after `data` has shrunk below the cell's
 * `index`. The `onLayout` of FlashList 2.0.2 then throws "index out of bounds".
 */
function Cell({ index, onLayout, ...viewProps }: CellProps): ReactElement {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    const isIndexInList = listContext?.getRef()?.getLayout(index) !== undefined;
    if (isIndexInList) {
      onLayout(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

interface RecyclingListProps<Item> extends Omit<FlashListProps<Item>, "CellRendererComponent"> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList with the app's defaults. Rows are recycled, so they must keep no state. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactElement {
  return (
    <FlashList
      // Otherwise an item that is added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
      CellRendererComponent={Cell}
    />
  );
}
