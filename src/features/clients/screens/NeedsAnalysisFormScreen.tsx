import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { RecordLoader } from '../../../components/records';
import {
  combineQueries,
  useClientRecords,
} from '../../../hooks/api/useRecordViews';
import type { ScreenProps } from '../../../navigation/types';
import { sortNewestFirst } from '../../../utils/collections';
import { NeedsAnalysisForm } from '../components/NeedsAnalysisForm';

export default function NeedsAnalysisFormScreen({
  route,
}: ScreenProps<'NeedsAnalysisForm'>): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId } = route.params;
  const query = combineQueries({
    policies: useClientRecords('policy', clientId),
    analyses: useClientRecords('needsAnalysis', clientId),
  });
  if (!query.data) {
    return (
      <Screen kind="modal" title={t('needs.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const { policies, analyses } = query.data;
  return (
    <RecordLoader
      entity="client"
      id={clientId}
      title={t('needs.title')}
      kind="modal"
    >
      {client => (
        <NeedsAnalysisForm
          client={client}
          policies={policies}
          previousAnalysis={sortNewestFirst(analyses)[0]}
        />
      )}
    </RecordLoader>
  );
}
