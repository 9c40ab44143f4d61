import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../../../components/records';
import type { ScreenProps } from '../../../navigation/types';
import { PolicyForm } from '../components/PolicyForm';

export default function PolicyFormScreen({
  route,
}: ScreenProps<'PolicyForm'>): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId, policyId } = route.params;
  if (!policyId) {
    return <PolicyForm clientId={clientId} />;
  }
  return (
    <RecordLoader
      entity="policy"
      id={policyId}
      title={t('policy.editTitle')}
      kind="modal"
    >
      {(policy, deletePolicy) => (
        <PolicyForm
          clientId={clientId}
          policy={policy}
          onDelete={() => deletePolicy({ title: t('policy.deleteTitle') })}
        />
      )}
    </RecordLoader>
  );
}
