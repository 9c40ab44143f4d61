import type { ReactElement } from 'react';
import { View } from 'react-native';
import { keyboardViews } from '../../dev/stand-ins/keyboardViews';
import type { PlatformViews } from '../../src/platform/types';

/** The host view keeps the props, so that a test can read them and fire their events. */
function createFakeView(testID: string): (props: object) => ReactElement {
  return props => <View testID={testID} {...props} />;
}

export const fakeViews: PlatformViews = {
  ...keyboardViews,
  DatePicker: createFakeView('system-date-picker'),
  Slider: createFakeView('system-slider'),
  PdfView: createFakeView('system-pdf'),
  VideoView: createFakeView('system-video'),
};
