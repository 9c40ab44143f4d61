import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation, type ConfirmationOptions } from '../common';

/**
 * Asks before the screen is left by a button, a gesture or Android's Back while `isActive`.
 * Returns a function that disables the question; call it before leaving after a save.
 */
export function useLeaveGuard(
  isActive: boolean,
  confirmOptions?: ConfirmationOptions,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(isActive, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await confirm(
        confirmOptions ?? {
          icon: 'create-outline',
          title: t('unsaved.title'),
          message: t('unsaved.message'),
          confirmLabel: t('unsaved.discard'),
          cancelLabel: t('unsaved.keepEditing'),
          isDestructive: true,
        },
      ));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
