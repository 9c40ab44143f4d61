import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconBadge, Touchable } from '../../../components/common';
import type { Client } from '../../../database/records';
import { spacing } from '../../../theme';
import { useShareActions } from '../../share';
import { useCallClient } from '../useCallClient';

export function ClientActions({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const callClient = useCallClient();
  const { openChat } = useShareActions();
  const clientId = client.id;
  const actions = [
    {
      label: t('detail.call'),
      icon: 'call',
      accent: 'blue',
      onPress: () => callClient(client),
    },
    {
      label: t('detail.message'),
      icon: 'logo-whatsapp',
      accent: 'emerald',
      onPress: () =>
        openChat({ phoneNumber: client.phone, text: '', clientId }),
    },
    {
      label: t('detail.task'),
      icon: 'alarm',
      accent: 'orange',
      onPress: () => navigation.navigate('TaskForm', { clientId }),
    },
    {
      label: t('detail.report'),
      icon: 'document-text',
      accent: 'violet',
      onPress: () => navigation.navigate('ClientReport', { clientId }),
    },
  ] as const;
  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, accent, onPress }) => (
        <Touchable
          key={icon}
          label={label}
          onPress={onPress}
          style={styles.action}
        >
          <IconBadge icon={icon} accent={accent} size={48} />
          <AppText variant="label" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
