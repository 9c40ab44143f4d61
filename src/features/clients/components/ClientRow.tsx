import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../../../components/common';
import type { Client } from '../../../database/records';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails } from '../../../utils/text';
import { ClientAvatar } from './ClientAvatar';

interface ClientRowProps extends Pick<
  ListRowProps,
  'trailing' | 'children' | 'onPress'
> {
  client: Client;
}

export function ClientRow({
  client,
  ...rowProps
}: ClientRowProps): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <ListRow
      {...rowProps}
      leading={<ClientAvatar client={client} />}
      title={client.name}
      maxLineCount={3}
      subtitle={joinDetails([
        formatPhoneNumber(client.phone),
        client.city,
        client.pipelineStage === 'prospect' && t('stages.prospect'),
      ])}
    />
  );
}
