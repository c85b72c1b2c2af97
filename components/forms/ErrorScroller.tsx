/** Brings a form's first error into view after a failed submit. */
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useFormState } from "react-hook-form";
import {
  type ScrollView,
  type StyleProp,
  type TextInput,
  View,
  type ViewStyle,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Keeps the heading or the control above the field visible. */
const TOP_CLEARANCE = 80;

interface InvalidField {
  viewRef: RefObject<View | null>;
  inputRef?: RefObject<TextInput | null>;
}

const InvalidFieldsContext = createContext<Set<InvalidField> | null>(null);

/** Returns the ref for the view that holds a field and its error. */
export function useErrorScrollTarget(
  hasError: boolean,
  inputRef?: InvalidField["inputRef"],
): InvalidField["viewRef"] {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const field = { viewRef, inputRef };
    if (hasError) {
      invalidFields?.add(field);
    }
    return () => void invalidFields?.delete(field);
  }, [invalidFields, hasError, inputRef]);

  return viewRef;
}

function measureField(
  field: InvalidField,
  content: View,
): Promise<InvalidField & { left: number; top: number }> {
  return new Promise((resolve) =>
    field.viewRef.current?.measureLayout(content, (left, top) => resolve({ ...field, left, top })),
  );
}

interface ErrorScrollerProps {
  scrollRef: RefObject<Pick<ScrollView, "scrollTo"> | null>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Must be inside a `FormProvider`, and the first child of the scroll view. */
export function ErrorScroller({ scrollRef, style, children }: ErrorScrollerProps): ReactElement {
  const { submitCount } = useFormState();
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<InvalidField>());

  const showFirstError = useEffectEvent(async (content: View) => {
    const fields = await Promise.all(
      [...invalidFields].map((field) => measureField(field, content)),
    );
    const [firstField] = fields.sort((a, b) => a.top - b.top || a.left - b.left);
    if (!firstField) {
      return;
    }
    const input = firstField.inputRef?.current;
    if (!input) {
      // While the keyboard is open, the scroll view keeps returning to the focused input.
      await KeyboardController.dismiss();
    }
    // An animation would compete with the scrolling that the keyboard starts.
    scrollRef.current?.scrollTo({
      y: Math.max(0, firstField.top - TOP_CLEARANCE),
      animated: false,
    });
    input?.focus();
  });

  useEffect(() => {
    if (submitCount > 0 && contentRef.current) {
      void showFirstError(contentRef.current);
    }
  }, [submitCount]);

  return (
    <View ref={contentRef} collapsable={false} style={style}>
      <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
    </View>
  );
}
