import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../../components/records';
import type { ScreenProps } from '../../../navigation/types';
import { PolicyForm } from '../components/PolicyForm';

function StoredPolicyForm({
  clientId,
  policyId,
}: {
  clientId: string;
  policyId: string;
}): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <RecordFormLoader
      entity="policy"
      id={policyId}
      clientId={clientId}
      title={t('policy.editTitle')}
    >
      {(policy, deletePolicy) => (
        <PolicyForm
          clientId={clientId}
          policy={policy}
          onDelete={() => deletePolicy({ title: t('policy.deleteTitle') })}
        />
      )}
    </RecordFormLoader>
  );
}

export default function PolicyFormScreen({
  route,
}: ScreenProps<'PolicyForm'>): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId, policyId } = route.params;
  return (
    <RecordFormLoader
      entity="client"
      id={clientId}
      title={t(policyId ? 'policy.editTitle' : 'policy.add')}
    >
      {client =>
        policyId ? (
          <StoredPolicyForm clientId={client.id} policyId={policyId} />
        ) : (
          <PolicyForm clientId={client.id} />
        )
      }
    </RecordFormLoader>
  );
}
