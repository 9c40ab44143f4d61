import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DrawerMenu(_props: { onClose: () => void }): ReactElement {
  return <View />;
}
