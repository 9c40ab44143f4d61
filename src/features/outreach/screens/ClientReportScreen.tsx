import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../../components/common';
import { RecordLoader } from '../../../components/records';
import type { Client } from '../../../database/records';
import { useRecords } from '../../../hooks/api/useRecords';
import { combineQueries } from '../../../hooks/api/useRecordViews';
import type { ScreenProps } from '../../../navigation/types';
import { listFamilyMembers } from '../../../utils/household';
import { BrandPrompt, useBrand } from '../../brand';
import { ReportPreview } from '../components/ReportPreview';
import {
  collectMemberRecords,
  hasReportContent,
} from '../report/reportRecords';

function ClientReport({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation(['outreach', 'clients']);
  const navigation = useNavigation();
  const brand = useBrand();
  const query = combineQueries({
    clients: useRecords('client'),
    policies: useRecords('policy'),
    goals: useRecords('goal'),
    analyses: useRecords('needsAnalysis'),
    calcRuns: useRecords('calcRun'),
  });
  const sources = query.data;

  if (brand && sources) {
    const owner = collectMemberRecords(client, sources);
    const relatives = listFamilyMembers(client, sources.clients)
      .map(member => collectMemberRecords(member, sources))
      .filter(hasReportContent);
    if (hasReportContent(owner) || relatives.length > 0) {
      return <ReportPreview owner={owner} relatives={relatives} />;
    }
  }
  return (
    <Screen title={t('report.title')}>
      <QueryState query={query}>
        {() =>
          brand ? (
            <EmptyState
              icon="document-text-outline"
              accent="violet"
              title={t('report.emptyTitle')}
              message={t('report.emptyMessage')}
              action={{
                label: t('clients:policy.add'),
                onPress: () =>
                  navigation.navigate('PolicyForm', { clientId: client.id }),
              }}
            />
          ) : (
            <BrandPrompt />
          )
        }
      </QueryState>
    </Screen>
  );
}

export default function ClientReportScreen({
  route,
}: ScreenProps<'ClientReport'>): ReactElement {
  const { t } = useTranslation('outreach');
  return (
    <RecordLoader
      entity="client"
      id={route.params.clientId}
      title={t('report.title')}
    >
      {client => <ClientReport client={client} />}
    </RecordLoader>
  );
}
