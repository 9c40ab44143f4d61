import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon } from '../../components/common';
import { createStyles, useTheme } from '../../theme';
import { useCachedFile } from './hooks';

interface CachedImageProps {
  url: string;
  style?: StyleProp<ViewStyle>;
}

/** A remote image that also shows offline once it has been seen. */
export function CachedImage({ url, style }: CachedImageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { uri, error } = useCachedFile(url);
  return (
    <View style={[styles.frame, style]} aria-hidden>
      {uri ? (
        <Image
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        error && (
          <Icon name="cloud-offline-outline" color={colors.textSecondary} />
        )
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
}));
