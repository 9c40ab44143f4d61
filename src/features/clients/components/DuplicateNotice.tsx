import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { preventLineBreaks } from '../../../utils/text';
import type { LikelyDuplicate } from '../duplicates';

export function DuplicateNotice({
  duplicate: { client, reason },
}: {
  duplicate: LikelyDuplicate;
}): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const { name } = client;
  return (
    <Notice
      tone={reason === 'samePhone' ? 'info' : 'warning'}
      message={t(`duplicate.${reason}`, {
        name,
        phone: preventLineBreaks(formatPhoneNumber(client.phone)),
      })}
      action={{
        label: t('duplicate.open', { name }),
        onPress: () =>
          navigation.dispatch(
            StackActions.push('ClientDetail', { clientId: client.id }),
          ),
      }}
    />
  );
}
