import { useTranslation } from 'react-i18next';
import { showSaveError, showToast } from '../../../components/common';
import type { Policy } from '../../../database/records';
import { useUpdateRecord } from '../../../hooks/api/useRecords';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate } from '../../../utils/dates';
import { getFollowingDueDate } from '../../../utils/dueDates';

/** Moves `nextDue` to the following due date, with undo. It records no payment and changes no status. */
export function useMoveDueDate(): (policy: Policy) => Promise<void> {
  const { t } = useTranslation(['outreach', 'common']);
  const language = useLanguage();
  const { mutateAsync: updatePolicy } = useUpdateRecord('policy');

  return async policy => {
    const { id, nextDue: previousDue } = policy;
    const nextDue = getFollowingDueDate(policy);
    try {
      await updatePolicy({ id, nextDue });
    } catch {
      showSaveError();
      return;
    }
    showToast(
      nextDue
        ? t('due.moved', { date: formatDate(nextDue, language) })
        : t('due.cleared'),
      {
        action: {
          label: t('common:actions.undo'),
          onPress: () =>
            updatePolicy({ id, nextDue: previousDue }).catch(showSaveError),
        },
      },
    );
  };
}
