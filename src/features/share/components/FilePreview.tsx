import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { showToast } from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import type { SharedFile } from '../../../platform/types';
import { createStyles, radii, spacing } from '../../../theme';

export function FilePreview({ path, mimeType }: SharedFile): ReactElement {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { fileSystem, views } = usePlatform();
  const isFocused = useIsFocused();
  const uri = fileSystem.getUri(path);
  const showError = (): void =>
    showToast(t('previewFailed'), { tone: 'error' });
  return (
    <View style={styles.frame} accessible role="img" aria-label={t('preview')}>
      {mimeType.startsWith('video/') ? (
        <views.VideoView
          uri={uri}
          isPaused={!isFocused}
          onError={showError}
          style={styles.media}
        />
      ) : (
        <Image
          source={{ uri }}
          resizeMode="contain"
          onError={showError}
          style={styles.media}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    flexGrow: 1,
    minHeight: 220,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.mutedFill,
  },
  media: { flex: 1 },
}));
