import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { RecordFormLoader } from '../../../components/records';
import type { Client } from '../../../database/records';
import {
  combineQueries,
  useClientRecords,
} from '../../../hooks/api/useRecordViews';
import type { ScreenProps } from '../../../navigation/types';
import { sortNewestFirst } from '../../../utils/collections';
import { NeedsAnalysisForm } from '../components/NeedsAnalysisForm';

function PrefilledForm({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const query = combineQueries({
    policies: useClientRecords('policy', client.id),
    analyses: useClientRecords('needsAnalysis', client.id),
  });
  // Only the first result is used: the queries load again after a 401, which must not unmount the form.
  const [records, setRecords] = useState(query.data);
  if (!records && query.data) {
    setRecords(query.data);
  }

  return records ? (
    <NeedsAnalysisForm
      client={client}
      policies={records.policies}
      previousAnalysis={sortNewestFirst(records.analyses)[0]}
    />
  ) : (
    <Screen kind="modal" title={t('needs.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

export default function NeedsAnalysisFormScreen({
  route,
}: ScreenProps<'NeedsAnalysisForm'>): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <RecordFormLoader
      entity="client"
      id={route.params.clientId}
      title={t('needs.title')}
    >
      {client => <PrefilledForm client={client} />}
    </RecordFormLoader>
  );
}
