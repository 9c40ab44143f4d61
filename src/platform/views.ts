import type { ComponentType, PropsWithChildren, ReactNode, Ref } from 'react';
import type {
  ScrollView,
  ScrollViewProps,
  StyleProp,
  ViewStyle,
} from 'react-native';

/** Mounted to open the system picker, and unmounted after either callback. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  title: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface SliderProps {
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange: (value: number) => void;
  accessibilityLabel: string;
  activeColor: string;
  trackColor: string;
}

export interface PdfViewProps {
  uri: string;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Plays muted and in a loop. */
export interface VideoViewProps {
  uri: string;
  isPaused: boolean;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface InputScrollViewProps extends Omit<
  ScrollViewProps,
  'onLayout'
> {
  ref?: Ref<ScrollView>;
}

export interface PlatformViews {
  DatePicker: ComponentType<DatePickerProps>;
  Slider: ComponentType<SliderProps>;
  PdfView: ComponentType<PdfViewProps>;
  VideoView: ComponentType<VideoViewProps>;
  /** Wraps the app once. */
  KeyboardProvider: ComponentType<{ children: ReactNode }>;
  /** Fills its parent and shrinks to end above the keyboard. */
  KeyboardAvoidingView: ComponentType<PropsWithChildren>;
  /** A vertical scroll view that keeps its focused input in view when the keyboard shrinks it. */
  InputScrollView: ComponentType<InputScrollViewProps>;
}
