import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ProgressBar, Screen } from '../../../components/common';
import type { ImportTask } from '../hooks/useImportFlow';

export function ProgressStep({
  task,
  fraction,
}: {
  task: ImportTask;
  fraction: number;
}): ReactElement {
  const { t } = useTranslation('transfer');
  const title = t(`progress.${task}`);
  return (
    <Screen title={t('importTitle')}>
      <EmptyState
        icon="hourglass-outline"
        title={title}
        message={t('progress.hint')}
      >
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} label={title} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch' } });
