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

/** A flag in the result of `compareDocumentPosition`. */
const DOCUMENT_POSITION_FOLLOWING = 4;

type InputRef = RefObject<TextInput | null>;

const FocusChainContext = createContext<Set<InputRef> | null>(null);

export function FocusChain({ children }: { children: ReactNode }): ReactElement {
  const [inputRefs] = useState(() => new Set<InputRef>());
  return <FocusChainContext value={inputRefs}>{children}</FocusChainContext>;
}

function isBefore(input: TextInput, otherInput: TextInput): boolean {
  return (input.compareDocumentPosition(otherInput) & DOCUMENT_POSITION_FOLLOWING) !== 0;
}

/** Adds an input to the chain, and returns a function that focuses the next one on the screen. */
export function useFocusChain(inputRef: InputRef): () => void {
  const inputRefs = use(FocusChainContext);

  useEffect(() => {
    inputRefs?.add(inputRef);
    return () => void inputRefs?.delete(inputRef);
  }, [inputRefs, inputRef]);

  return () => {
    const inputs = [...(inputRefs ?? [])]
      .flatMap(({ current }) => current ?? [])
      .sort((first, second) => (isBefore(first, second) ? -1 : 1));
    const nextInput = inputs[inputs.findIndex((input) => input === inputRef.current) + 1];
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
    }
  };
}
