import { render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from './KeyboardAvoidingView';
import { PdfView } from './PdfView';
import { Slider } from './Slider';
import { VideoView } from './VideoView';

jest.mock('@react-native-community/slider', () => 'Slider');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-keyboard-controller', () => ({
  KeyboardAvoidingView: 'KeyboardAvoidingView',
}));

it('pads by the overlap with the keyboard, measured in the window', () => {
  render(<KeyboardAvoidingView />);

  expect(screen.root.props).toMatchObject({
    behavior: 'padding',
    automaticOffset: true,
  });
});

it('opens a PDF without trusting every certificate', () => {
  render(<PdfView uri="file:///form.pdf" onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///form.pdf' },
    trustAllCerts: false,
  });
});

it('loops a muted video without taking the audio focus', () => {
  render(<VideoView uri="file:///greeting.mp4" isPaused onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    paused: true,
    muted: true,
    repeat: true,
    disableFocus: true,
  });
});

it('gives the slider its range, label and colours', () => {
  const props = {
    value: 5,
    minimumValue: 1,
    maximumValue: 40,
    step: 1,
    accessibilityLabel: 'Years',
    onValueChange: jest.fn(),
  };

  render(<Slider {...props} activeColor="green" trackColor="grey" />);

  expect(screen.root.props).toMatchObject({
    ...props,
    minimumTrackTintColor: 'green',
    maximumTrackTintColor: 'grey',
  });
});
