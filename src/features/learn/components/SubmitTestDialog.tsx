import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Dialog } from '../../../components/common';
import { countUnanswered } from '../attempts';
import { useSubmitMockSession } from '../hooks/useMockSession';
import type { MockSession } from '../mockSession';

interface SubmitTestDialogProps {
  session: MockSession;
  onClose: () => void;
}

export function SubmitTestDialog({
  session: { answers, markedIndexes },
  onClose,
}: SubmitTestDialogProps): ReactElement {
  const { t } = useTranslation('learn');
  const submission = useSubmitMockSession();
  return (
    <Dialog
      icon="checkmark-done-outline"
      title={t('submit.title')}
      message={t('submit.message', {
        answeredCount: answers.length - countUnanswered(answers),
        total: answers.length,
        markedCount: markedIndexes.length,
      })}
      onClose={onClose}
    >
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
