import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Chip,
  EmptyState,
  IconButton,
  ScrollRow,
  SearchField,
} from '../../../components/common';
import { GroupedList } from '../../../components/records';
import type { Client } from '../../../database/records';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { SCREEN_GUTTER, spacing, useTheme } from '../../../theme';
import { listByFrequency } from '../../../utils/collections';
import { SyncMarker } from '../../sync';
import { PIPELINE_STAGES } from '../clientSchema';
import {
  searchClients,
  type ClientFilter,
  type SearchIndex,
} from '../clientSearch';
import { useCallClient } from '../useCallClient';
import { ClientRow } from './ClientRow';

const FILTER_DELAY_MS = 50;
const NO_FILTER: Required<ClientFilter> = { query: '', stage: null, tag: null };

const ClientListRow = memo(function ClientListRowContent({
  client,
}: {
  client: Client;
}): ReactElement {
  const { t } = useTranslation('clients');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const callClient = useCallClient();
  return (
    <ClientRow
      client={client}
      onPress={() =>
        navigation.navigate('ClientDetail', { clientId: client.id })
      }
      trailing={
        <IconButton
          icon="call-outline"
          color={colors.primary}
          label={t('callClient', { name: client.name })}
          onPress={() => callClient(client)}
        />
      }
    >
      <SyncMarker entity="client" id={client.id} />
    </ClientRow>
  );
});

interface ClientResultsProps {
  index: SearchIndex;
  filter: ClientFilter;
  onFilterChange: (filter: Required<ClientFilter>) => void;
}

const ClientResults = memo(function ClientResultsContent({
  index,
  filter,
  onFilterChange,
}: ClientResultsProps): ReactElement {
  const { t } = useTranslation('clients');
  const clients = useMemo(() => searchClients(index, filter), [index, filter]);
  const groups = useMemo(() => [{ items: clients }], [clients]);
  return (
    <GroupedList
      groups={groups}
      getKey={client => client.id}
      renderRow={client => <ClientListRow client={client} />}
      header={
        <AppText variant="label" tone="textSecondary" aria-live="polite">
          {t('count', { count: clients.length })}
        </AppText>
      }
      emptyState={
        <EmptyState
          icon="search-outline"
          accent="slate"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
          action={{
            label: t('noMatch.action'),
            onPress: () => onFilterChange(NO_FILTER),
          }}
        />
      }
    />
  );
});

export function ClientList({ index }: { index: SearchIndex }): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const [filter, setFilter] = useState(NO_FILTER);
  // The typed letter appears before the rows. useDeferredValue cannot do this: FlashList mutates its
  // state while rendering, and crashes when React interrupts a render that shrinks the list.
  const appliedFilter = useDebouncedValue(filter, FILTER_DELAY_MS);
  const tags = useMemo(
    () => listByFrequency(index.flatMap(entry => entry.client.tags)),
    [index],
  );
  const { query, stage, tag } = filter;
  // A selected tag stays visible after its last use is removed, so that it can be deselected.
  const visibleTags = tag && !tags.includes(tag) ? [tag, ...tags] : tags;

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('search')}
          placeholder={t('searchPlaceholder')}
          value={query}
          onChangeText={text => setFilter({ ...filter, query: text })}
        />
        <ScrollRow>
          {[null, ...PIPELINE_STAGES].map(option => (
            <Chip
              key={option ?? 'all'}
              label={option ? t(`stageFilters.${option}`) : t('common:all')}
              isSelected={option === stage}
              onPress={() => setFilter({ ...filter, stage: option })}
            />
          ))}
          {visibleTags.map(option => (
            <Chip
              key={option}
              role="checkbox"
              icon="pricetag-outline"
              label={option}
              isSelected={option === tag}
              onPress={() =>
                setFilter({ ...filter, tag: option === tag ? null : option })
              }
            />
          ))}
        </ScrollRow>
      </View>
      <ClientResults
        index={index}
        filter={appliedFilter}
        onFilterChange={setFilter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    gap: spacing.xs,
  },
});
