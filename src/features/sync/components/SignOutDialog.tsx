import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, Notice } from '../../../components/common';
import { useSyncStatus } from '../../../hooks/api/useSyncStatus';
import type { UnsyncedSummary } from '../../../services/account';
import { spacing } from '../../../theme';
import { UnsyncedList } from './UnsyncedList';

interface SignOutDialogProps {
  summary: UnsyncedSummary;
  onSync: () => Promise<void>;
  onSignOut: () => void;
  onCancel: () => void;
}

/** Names what signing out would lose. */
export function SignOutDialog({
  summary,
  onSync,
  onSignOut,
  onCancel,
}: SignOutDialogProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const failure = useSyncStatus(status => status.failure);
  const [syncStep, setSyncStep] = useState<'idle' | 'running' | 'ended'>(
    'idle',
  );

  async function syncFirst(): Promise<void> {
    setSyncStep('running');
    await onSync();
    setSyncStep('ended');
  }

  return (
    <Dialog
      icon="warning-outline"
      accent="amber"
      title={t('signOut.unsyncedTitle')}
      message={t('signOut.unsyncedMessage')}
      onClose={onCancel}
    >
      <UnsyncedList {...summary} />
      {syncStep === 'ended' && failure && (
        <Notice tone="error" message={t(`failures.${failure}`)} />
      )}
      {summary.rejectedCount > 0 && (
        <Notice message={t('signOut.rejectedHint')} />
      )}
      {summary.localCreationCount > 0 && (
        <Notice message={t('signOut.localHint')} />
      )}
      <View style={styles.buttons}>
        {summary.pendingCount > 0 && (
          <Button
            icon="sync-outline"
            label={t('signOut.syncFirst')}
            isLoading={syncStep === 'running'}
            onPress={syncFirst}
          />
        )}
        <Button
          variant="dangerTinted"
          label={t('signOut.anyway')}
          onPress={onSignOut}
        />
        <Button
          variant="outline"
          label={t('common:actions.cancel')}
          onPress={onCancel}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
