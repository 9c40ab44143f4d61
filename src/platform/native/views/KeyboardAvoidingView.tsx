import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView as NativeKeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Edge-to-edge windows are not resized for the keyboard, so this pads by the overlap on both platforms. */
export function KeyboardAvoidingView({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <NativeKeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={styles.container}
    >
      {children}
    </NativeKeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
