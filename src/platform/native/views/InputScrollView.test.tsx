import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput, type ScrollView } from 'react-native';
import { InputScrollView } from './InputScrollView';

const FULL_HEIGHT = 700;
const HEIGHT_ABOVE_KEYBOARD = 300;

function resizeViewport(height: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

/** Renders a scroll view with a focused input, and returns its `scrollTo`. */
function renderWithInput({ top, height }: { top: number; height: number }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height),
  } as TextInput);
  const ref = createRef<ScrollView>();
  render(<InputScrollView ref={ref} />);
  // React Native's ScrollView mock does not set this ref.
  screen.root.props.innerViewRef.current = {};
  resizeViewport(FULL_HEIGHT);
  return ref.current?.scrollTo;
}

beforeEach(() => jest.clearAllMocks());

it('scrolls a covered input and its error line above the keyboard', () => {
  const scrollTo = renderWithInput({ top: 600, height: 48 });

  resizeViewport(HEIGHT_ABOVE_KEYBOARD);

  expect(scrollTo).toHaveBeenCalledWith({ y: 380, animated: false });
});

it('keeps the label of an input that is taller than the viewport in view', () => {
  const scrollTo = renderWithInput({ top: 200, height: 400 });

  resizeViewport(HEIGHT_ABOVE_KEYBOARD);

  expect(scrollTo).toHaveBeenCalledWith({ y: 168, animated: false });
});

it('does not scroll while the input stays in view', () => {
  const scrollTo = renderWithInput({ top: 600, height: 48 });
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 500 } } });

  resizeViewport(HEIGHT_ABOVE_KEYBOARD);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll when the keyboard closes', () => {
  const scrollTo = renderWithInput({ top: 900, height: 48 });

  resizeViewport(FULL_HEIGHT + 100);

  expect(scrollTo).not.toHaveBeenCalled();
});
