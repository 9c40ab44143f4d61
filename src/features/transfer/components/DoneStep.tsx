import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components/common';
import { openTab } from '../../../navigation/navigationRef';
import type { Account } from '../../../services/account';
import type { ImportSummary } from '../commitImport';
import { useCountFormatter } from '../hooks/useCountFormatter';
import { useLastImport } from '../hooks/useLastImport';

interface DoneStepProps {
  account: Account;
  summary: ImportSummary;
  onRestart: () => void;
}

export function DoneStep({
  account,
  summary,
  onRestart,
}: DoneStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const formatCounts = useCountFormatter();
  const { isUndoing, requestUndo } = useLastImport(account, onRestart);
  return (
    <Screen
      title={t('importTitle')}
      footer={
        <>
          <Button
            label={t('done.seeClients')}
            onPress={() => openTab('Clients')}
          />
          <Button
            variant="outline"
            label={t('done.importMore')}
            onPress={onRestart}
          />
        </>
      }
    >
      <EmptyState
        icon="checkmark-done-outline"
        title={t('done.title')}
        message={formatCounts(summary)}
      >
        <Button
          variant="text"
          icon="arrow-undo-outline"
          label={t('undo.action')}
          isLoading={isUndoing}
          onPress={requestUndo}
        />
      </EmptyState>
    </Screen>
  );
}
