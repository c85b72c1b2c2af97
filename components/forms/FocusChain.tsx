/** Lets the keyboard's Next key move to the following field, without wiring refs in each form. */
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useState,
} from "react";
import { Keyboard, type TextInput } from "react-native";

type InputRef = RefObject<TextInput | null>;

const FocusChainContext = createContext<Set<InputRef> | null>(null);

export function FocusChain({ children }: { children: ReactNode }): ReactElement {
  const [inputRefs] = useState(() => new Set<InputRef>());
  return <FocusChainContext value={inputRefs}>{children}</FocusChainContext>;
}

/** Adds an input to the chain in mount order, and returns a function that focuses the next. */
export function useFocusChain(inputRef: InputRef): () => void {
  const inputRefs = use(FocusChainContext);

  useEffect(() => {
    inputRefs?.add(inputRef);
    return () => void inputRefs?.delete(inputRef);
  }, [inputRefs, inputRef]);

  return () => {
    const orderedRefs = [...(inputRefs ?? [])];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
    }
  };
}
