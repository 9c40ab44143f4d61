import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type View,
} from 'react-native';
import type { InputScrollViewProps } from '../../types';

/** Room for the label above an input, and for the error or hint below it. */
const INPUT_MARGIN = 32;

/** iOS does not scroll when KeyboardAvoidingView shrinks a scroll view over its focused input. */
export function InputScrollView({
  ref,
  onScroll,
  ...scrollProps
}: InputScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  function revealFocusedInput(viewportHeight: number): void {
    if (!contentRef.current) {
      return;
    }
    // The callback does not run for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(
          top + height + INPUT_MARGIN - viewportHeight,
          top - INPUT_MARGIN,
        );
        if (y > scrollOffsetRef.current) {
          scrollRef.current?.scrollTo({ y, animated: false });
        }
      },
    );
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < viewportHeightRef.current) {
      revealFocusedInput(layout.height);
    }
    viewportHeightRef.current = layout.height;
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      // React Native's type for this prop predates nullable refs.
      innerViewRef={contentRef as RefObject<View>}
      onLayout={handleLayout}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}
