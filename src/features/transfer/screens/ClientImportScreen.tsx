import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, useConfirmation } from '../../../components/common';
import { useAccount, type Account } from '../../../services/account';
import { SignInPrompt } from '../../auth';
import { ColumnsStep } from '../components/ColumnsStep';
import { ContactsStep } from '../components/ContactsStep';
import { DoneStep } from '../components/DoneStep';
import { PreviewStep } from '../components/PreviewStep';
import { ProgressStep } from '../components/ProgressStep';
import { SourceStep } from '../components/SourceStep';
import { useImportFlow, type ImportFlow } from '../hooks/useImportFlow';
import { hasRequiredColumns } from '../parsing/importTable';

/** Makes Back go one step back. It does nothing while a task runs, and asks before dropping a selection or file. */
function useStepBack({ step, showStep, previewSource }: ImportFlow): void {
  const { t } = useTranslation(['transfer', 'common']);
  const confirm = useConfirmation();

  usePreventRemove(step.name !== 'source' && step.name !== 'done', async () => {
    if (step.name === 'preview' && step.source.selection) {
      showStep({ name: 'contacts', selection: step.source.selection });
    } else if (
      step.name === 'columns' &&
      hasRequiredColumns(step.source.table.mapping)
    ) {
      await previewSource(step.source);
    } else if (step.name !== 'progress') {
      const isUntouched =
        step.name === 'contacts' && step.selection.selectedIds.size === 0;
      const canLeave =
        isUntouched ||
        (await confirm({
          title: t('leave.title'),
          message: t('leave.message'),
          confirmLabel: t('leave.confirm'),
          cancelLabel: t('leave.cancel'),
        }));
      if (canLeave) {
        showStep({ name: 'source' });
      }
    }
  });
}

function ImportSteps({ account }: { account: Account }): ReactElement {
  const flow = useImportFlow(account);
  const { step } = flow;
  useStepBack(flow);

  switch (step.name) {
    case 'source':
      return (
        <SourceStep account={account} flow={flow} failure={step.failure} />
      );
    case 'contacts':
      return <ContactsStep flow={flow} selection={step.selection} />;
    case 'columns':
      return <ColumnsStep flow={flow} source={step.source} />;
    case 'progress':
      return <ProgressStep task={step.task} fraction={step.fraction} />;
    case 'preview':
      return <PreviewStep flow={flow} {...step} />;
    case 'done':
      return (
        <DoneStep
          account={account}
          summary={step.summary}
          onRestart={() => flow.showStep({ name: 'source' })}
        />
      );
  }
}

export default function ClientImportScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const account = useAccount();
  return account ? (
    <ImportSteps key={account.userId} account={account} />
  ) : (
    <Screen title={t('importTitle')}>
      <SignInPrompt
        icon="people-outline"
        title={t('source.heading')}
        message={t('source.visitor')}
      />
    </Screen>
  );
}
