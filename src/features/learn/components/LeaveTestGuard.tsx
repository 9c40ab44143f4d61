import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Dialog } from '../../../components/common';
import { useDiscardMockSession } from '../hooks/useMockSession';

/**
 * Asks before the test is left by a button, a gesture or Android's Back, and discards it.
 * Unlike `useLeaveGuard`'s dialog, this one unmounts with the test when the time runs out.
 */
export function LeaveTestGuard(): ReactElement | null {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const discardSession = useDiscardMockSession();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  const closeDialog = (): void => setBlockedAction(null);
  return (
    <Dialog
      icon="exit-outline"
      accent="red"
      title={t('leave.title')}
      message={t('leave.message')}
      onClose={closeDialog}
    >
      <ButtonRow>
        <Button
          variant="outline"
          label={t('mock.keepGoing')}
          onPress={closeDialog}
        />
        <Button
          variant="danger"
          label={t('leave.confirm')}
          onPress={() => {
            closeDialog();
            discardSession.mutate();
            navigation.dispatch(blockedAction);
          }}
        />
      </ButtonRow>
    </Dialog>
  );
}
