import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from "react";
import { Portal } from "react-native-paper";

import { CoveredView } from "../layout/CoveredView";

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Sheets appear above its children. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <Portal.Host>
        <CoveredView isCovered={sheetCount > 0}>{children}</CoveredView>
      </Portal.Host>
    </SheetCountContext>
  );
}

export function SheetPortal({ children }: { children: ReactNode }): ReactElement {
  const setSheetCount = use(SheetCountContext);

  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);

  return <Portal>{children}</Portal>;
}
