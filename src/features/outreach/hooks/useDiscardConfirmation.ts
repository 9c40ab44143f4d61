import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/common';

/** Returns a function that asks before a typed message is dropped, and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation(['outreach', 'common']);
  const confirm = useConfirmation();
  return () =>
    confirm({
      icon: 'create-outline',
      title: t('composer.discardTitle'),
      message: t('composer.discardMessage'),
      confirmLabel: t('common:unsaved.discard'),
      cancelLabel: t('common:unsaved.keepEditing'),
      isDestructive: true,
    });
}
