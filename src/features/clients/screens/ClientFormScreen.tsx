import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../../components/records';
import type { ScreenProps } from '../../../navigation/types';
import { ClientForm } from '../components/ClientForm';

export default function ClientFormScreen({
  route,
}: ScreenProps<'ClientForm'>): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId, relativeId, newClientId } = route.params ?? {};
  if (clientId) {
    return (
      <RecordFormLoader
        entity="client"
        id={clientId}
        title={t('form.editTitle')}
      >
        {client => <ClientForm client={client} />}
      </RecordFormLoader>
    );
  }
  if (relativeId) {
    return (
      <RecordFormLoader entity="client" id={relativeId} title={t('family.add')}>
        {relative => <ClientForm relative={relative} />}
      </RecordFormLoader>
    );
  }
  return <ClientForm newClientId={newClientId} />;
}
