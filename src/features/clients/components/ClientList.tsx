import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, EmptyState, IconButton } from '../../../components/common';
import { GroupedList } from '../../../components/records';
import type { Client } from '../../../database/records';
import { useListFilter } from '../../../hooks/useDebouncedValue';
import { SCREEN_GUTTER, spacing, useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/money';
import { SyncMarker } from '../../sync';
import {
  searchClients,
  type ClientFilter,
  type SearchIndex,
} from '../clientSearch';
import { useCallClient } from '../useCallClient';
import { ClientFilterChips } from './ClientFilterChips';
import { ClientRow } from './ClientRow';
import { ClientSearchField } from './ClientSearchField';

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
          {t('count', {
            count: clients.length,
            number: formatNumber(clients.length),
          })}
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
  const [filter, setFilter] = useState(NO_FILTER);
  const changeFilter = useCallback(
    (change: Partial<ClientFilter>) =>
      setFilter(current => ({ ...current, ...change })),
    [],
  );
  const appliedFilter = useListFilter(filter);

  return (
    <>
      <View style={styles.controls}>
        <ClientSearchField
          value={filter.query}
          onChangeText={query => changeFilter({ query })}
        />
        <ClientFilterChips
          index={index}
          stage={filter.stage}
          tag={filter.tag}
          onChange={changeFilter}
        />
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
