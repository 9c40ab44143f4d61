import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, ProgressBar } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import type { VideoProgress } from '../videoExporter';

const STEPS = ['uploading', 'rendering', 'downloading'] as const;

/** Each stage's part of the whole export, by its usual duration. */
const STAGE_RANGES: Record<VideoProgress['stage'], [number, number]> = {
  uploading: [0, 0.2],
  queued: [0.2, 0.2],
  rendering: [0.2, 0.85],
  downloading: [0.85, 1],
};

export function ExportProgress({
  stage,
  fraction,
}: VideoProgress): ReactElement {
  const { t } = useTranslation('video');
  const { colors } = useTheme();
  const [start, end] = STAGE_RANGES[stage];
  const totalFraction = start + (end - start) * fraction;
  const currentIndex = STEPS.indexOf(stage === 'queued' ? 'rendering' : stage);
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="subtitle" role="heading" style={styles.label}>
          {t('progress')}
        </AppText>
        <AppText variant="subtitle" tone="primary">
          {`${Math.round(totalFraction * 100)}%`}
        </AppText>
      </View>
      <ProgressBar fraction={totalFraction} label={t('progress')} />
      {STEPS.map((step, index) => (
        <View key={step} style={styles.row}>
          {index === currentIndex ? (
            <ActivityIndicator color={colors.primary} aria-hidden />
          ) : (
            <Icon
              name={
                index < currentIndex ? 'checkmark-circle' : 'ellipse-outline'
              }
              size={20}
              color={index < currentIndex ? colors.primary : colors.inputBorder}
            />
          )}
          <AppText
            variant={index === currentIndex ? 'bodyStrong' : 'body'}
            tone={index > currentIndex ? 'textSecondary' : 'text'}
            style={styles.label}
          >
            {t(`stages.${index === currentIndex ? stage : step}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
