import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  Notice,
  QueryState,
  Screen,
} from '../../../components/common';
import { RecordLoader, type DeleteRecord } from '../../../components/records';
import type { Client } from '../../../database/records';
import { useRecords } from '../../../hooks/api/useRecords';
import {
  combineQueries,
  useClientRecords,
} from '../../../hooks/api/useRecordViews';
import type { ScreenProps } from '../../../navigation/types';
import { SavedCalculations } from '../../calculators';
import { GoalsSection } from '../../goals';
import { SyncMarker } from '../../sync';
import { TasksSection } from '../../tasks';
import { AboutSection } from '../components/AboutSection';
import { ClientActions } from '../components/ClientActions';
import { ClientHero } from '../components/ClientHero';
import { FamilySection } from '../components/FamilySection';
import { HistorySection } from '../components/HistorySection';
import { NeedsSection } from '../components/NeedsSection';
import { PoliciesSection } from '../components/PoliciesSection';

function ClientDetail({
  client,
  deleteClient,
}: {
  client: Client;
  deleteClient: DeleteRecord;
}): ReactElement {
  const { t } = useTranslation('clients');
  const { id: clientId, name } = client;
  const query = combineQueries({
    clients: useRecords('client'),
    policies: useClientRecords('policy', clientId),
    goals: useClientRecords('goal', clientId),
    analyses: useClientRecords('needsAnalysis', clientId),
    tasks: useClientRecords('task', clientId),
    events: useClientRecords('shareEvent', clientId),
  });

  function confirmDeletion(
    recordCounts: Record<'policy' | 'goal' | 'analysis', number>,
  ): void {
    const records = (['policy', 'goal', 'analysis'] as const)
      .filter(kind => recordCounts[kind] > 0)
      .map(kind => t(`delete.${kind}Count`, { count: recordCounts[kind] }))
      .join(', ');
    deleteClient({
      title: t('delete.title', { name }),
      message: records
        ? t('delete.messageWithRecords', { records })
        : t('delete.message'),
    });
  }

  return (
    <QueryState query={query}>
      {({ clients, policies, goals, analyses, tasks, events }) => (
        <>
          <ClientHero client={client} policies={policies} />
          <SyncMarker entity="client" id={clientId} />
          <ClientActions client={client} />
          {client.isMessagingOptedOut && (
            <Notice tone="warning" message={t('detail.optedOut', { name })} />
          )}
          <AboutSection client={client} />
          <PoliciesSection clientId={clientId} policies={policies} />
          <FamilySection client={client} clients={clients} />
          <NeedsSection clientId={clientId} analyses={analyses} />
          <GoalsSection clientId={clientId} goals={goals} />
          <SavedCalculations clientId={clientId} />
          <TasksSection clientId={clientId} tasks={tasks} />
          <HistorySection events={events} />
          <Button
            variant="dangerTinted"
            icon="trash-outline"
            label={t('delete.action')}
            onPress={() =>
              confirmDeletion({
                policy: policies.length,
                goal: goals.length,
                analysis: analyses.length,
              })
            }
          />
        </>
      )}
    </QueryState>
  );
}

export default function ClientDetailScreen({
  route,
  navigation,
}: ScreenProps<'ClientDetail'>): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId } = route.params;
  return (
    <RecordLoader entity="client" id={clientId} title={t('detail.title')}>
      {(client, deleteClient) => (
        <Screen
          title={t('detail.title')}
          headerActions={
            <IconButton
              icon="create-outline"
              label={t('form.editTitle')}
              onPress={() => navigation.navigate('ClientForm', { clientId })}
            />
          }
        >
          <ClientDetail client={client} deleteClient={deleteClient} />
        </Screen>
      )}
    </RecordLoader>
  );
}
