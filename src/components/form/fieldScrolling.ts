import { createContext, useCallback, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';

type ScrollToField = (field: View | null) => void;

/** For a field that cannot take the focus, which is what scrolls an invalid text field into view. */
export const ScrollToFieldContext = createContext<ScrollToField | null>(null);

interface FieldScrolling {
  scrollRef: RefObject<ScrollView | null>;
  /** The view that contains every field. */
  contentRef: RefObject<View | null>;
  scrollToField: ScrollToField;
}

export function useFieldScrolling(): FieldScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useCallback<ScrollToField>(field => {
    if (contentRef.current) {
      Keyboard.dismiss();
      field?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top }),
      );
    }
  }, []);
  return { scrollRef, contentRef, scrollToField };
}
