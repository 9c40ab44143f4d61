import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  IconBadge,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  showToast,
  useConfirmation,
} from '../../../components/common';
import { useDeleteAccount } from '../../../hooks/api/useDeleteAccount';
import type { ScreenProps } from '../../../navigation/types';
import { useIsOnline } from '../../../store/connectionStore';
import { useSessionStore } from '../../../store/sessionStore';
import { spacing } from '../../../theme';
import { formatIdentifier, useAccountGate } from '../../auth';

const ERASED_ITEMS = [
  { key: 'records', icon: 'people-outline' },
  { key: 'brand', icon: 'images-outline' },
  { key: 'website', icon: 'globe-outline' },
  { key: 'phones', icon: 'phone-portrait-outline' },
] as const;

export default function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const confirm = useConfirmation();
  const isOnline = useIsOnline();
  const identifier = useSessionStore(state => state.session?.identifier);
  const { requireAccount } = useAccountGate();
  const deletion = useDeleteAccount();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', {
        identifier: formatIdentifier(identifier ?? ''),
      }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {
        onSuccess: () => {
          showToast(t('deletion.done'));
          navigation.popToTop();
        },
      });
    }
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          {!isOnline && (
            <Notice tone="warning" message={t('deletion.offline')} />
          )}
          {isOnline && deletion.isError && (
            <Notice tone="error" message={t('deletion.failed')} />
          )}
          {identifier || deletion.isPending ? (
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('deletion.action')}
              onPress={requestDeletion}
              isLoading={deletion.isPending}
              isDisabled={!isOnline}
            />
          ) : (
            <Button
              label={t('common:actions.signIn')}
              onPress={requireAccount}
            />
          )}
        </>
      }
    >
      <View style={styles.summary}>
        <IconBadge icon="warning-outline" accent="red" size={64} />
        <AppText variant="title" role="heading" align="center">
          {t('deletion.heading')}
        </AppText>
        <AppText tone="textSecondary" align="center">
          {t('deletion.message')}
        </AppText>
      </View>
      <RowGroup>
        {ERASED_ITEMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            accent="red"
            title={t(`deletion.items.${key}`)}
          />
        ))}
      </RowGroup>
      <Notice
        message={t('deletion.exportHint')}
        action={{
          label: t('deletion.export'),
          onPress: () => navigation.navigate('ClientExport'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
