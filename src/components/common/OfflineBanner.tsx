import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCanReachServer, useIsOnline } from '../../store/connectionStore';
import {
  createStyles,
  getTint,
  SCREEN_GUTTER,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { amber } = useTheme().colors.accents;
  const isConnected = useIsOnline();
  const canReachServer = useCanReachServer();
  if (canReachServer) {
    return null;
  }
  return (
    <View style={styles.banner} aria-live="polite">
      <Icon name="cloud-offline-outline" size={16} color={amber} />
      <AppText
        variant="label"
        color={amber}
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {t(isConnected ? 'connection.unreachable' : 'connection.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 6,
    backgroundColor: getTint(colors.accents.amber),
  },
  message: { flexShrink: 1 },
}));
