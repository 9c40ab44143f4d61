import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Dialog } from '../../../components/common';
import { useSubmitMockSession } from '../hooks/useMockSession';
import type { MockSession } from '../mockSession';
import { AnswerCounts } from './AnswerCounts';

interface SubmitTestDialogProps {
  session: MockSession;
  onClose: () => void;
}

export function SubmitTestDialog({
  session,
  onClose,
}: SubmitTestDialogProps): ReactElement {
  const { t } = useTranslation('learn');
  const submission = useSubmitMockSession();
  return (
    <Dialog
      icon="checkmark-done-outline"
      title={t('submit.title')}
      message={t('submit.message')}
      onClose={onClose}
    >
      <AnswerCounts session={session} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('mock.keepGoing')}
          onPress={onClose}
        />
        <Button
          label={t('submit.confirm')}
          isLoading={submission.isPending}
          onPress={submission.mutate}
        />
      </ButtonRow>
    </Dialog>
  );
}
