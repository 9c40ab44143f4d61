import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ProgressBar } from '../../../components/common';
import { spacing } from '../../../theme';

interface DownloadProgressProps {
  fraction: number;
  onCancel: () => void;
}

export function DownloadProgress({
  fraction,
  onCancel,
}: DownloadProgressProps): ReactElement {
  const { t } = useTranslation(['wallpapers', 'common']);
  const label = t('downloading', { percent: Math.round(fraction * 100) });
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="smallStrong">{label}</AppText>
        <ProgressBar fraction={fraction} label={label} />
      </View>
      <Button
        variant="outline"
        label={t('common:actions.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.xs },
});
