import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../../../components/records';
import type { ScreenProps } from '../../../navigation/types';
import { ClientForm } from '../components/ClientForm';

export default function ClientFormScreen({
  route,
}: ScreenProps<'ClientForm'>): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId, relativeId, newClientId } = route.params ?? {};
  if (clientId) {
    return (
      <RecordLoader
        entity="client"
        id={clientId}
        title={t('form.editTitle')}
        kind="modal"
      >
        {client => <ClientForm client={client} />}
      </RecordLoader>
    );
  }
  if (relativeId) {
    return (
      <RecordLoader
        entity="client"
        id={relativeId}
        title={t('family.add')}
        kind="modal"
      >
        {relative => <ClientForm relative={relative} />}
      </RecordLoader>
    );
  }
  return <ClientForm newClientId={newClientId} />;
}
