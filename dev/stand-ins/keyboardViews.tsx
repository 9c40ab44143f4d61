import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({ container: { flex: 1 } });

function KeyboardAvoidingView({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.container}>{children}</View>;
}

/** Neither the preview nor Jest has an on-screen keyboard. */
export const keyboardViews = {
  KeyboardProvider: Fragment,
  KeyboardAvoidingView,
  InputScrollView: ScrollView,
};
