import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyState,
  ListSkeleton,
  QueryState,
  RowGroup,
  Sheet,
} from '../../../components/common';
import { createId, type Client } from '../../../database/records';
import { navigationRef } from '../../../navigation/navigationRef';
import { waitUntilClosed } from '../../../navigation/waitUntilClosed';
import { useAccountGetter } from '../../../services/account';
import { formatNumber } from '../../../utils/money';
import { useAccountGate } from '../../auth';
import { searchClients, type SearchIndex } from '../clientSearch';
import { useSearchIndex } from '../useSearchIndex';
import { ClientRow } from './ClientRow';
import { ClientSearchField } from './ClientSearchField';

/** The sheet is not virtualised, so it shows the best matches only. */
const MAX_ROW_COUNT = 15;

interface ClientPickerSheetProps {
  onSelect: (client: Client) => void;
  /** Also called after a selection. */
  onClose: () => void;
  excludedIds?: readonly string[];
}

function ClientPicker({
  onSelect,
  onClose,
  excludedIds = [],
}: ClientPickerSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { requireAccount } = useAccountGate();
  const getAccount = useAccountGetter();
  const indexQuery = useSearchIndex();
  const [query, setQuery] = useState('');

  async function addClient(): Promise<void> {
    onClose();
    if (!(await requireAccount())) {
      return;
    }
    const newClientId = createId();
    navigationRef.navigate('ClientForm', { newClientId });
    await waitUntilClosed(['ClientForm']);
    const client = await getAccount().repositories.client.get(newClientId);
    if (client) {
      onSelect(client);
    }
  }

  function renderMatches(index: SearchIndex): ReactElement {
    const matches = searchClients(index, { query }).filter(
      client => !excludedIds.includes(client.id),
    );
    if (matches.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="people-outline"
          title={t(query ? 'noMatch.title' : 'picker.empty')}
          action={{ label: t('add'), onPress: addClient }}
        />
      );
    }
    return (
      <>
        <RowGroup>
          {matches.slice(0, MAX_ROW_COUNT).map(client => (
            <ClientRow
              key={client.id}
              client={client}
              onPress={() => {
                onClose();
                onSelect(client);
              }}
            />
          ))}
        </RowGroup>
        {matches.length > MAX_ROW_COUNT && (
          <AppText variant="caption" tone="textSecondary" align="center">
            {t('picker.more', {
              hiddenCount: formatNumber(matches.length - MAX_ROW_COUNT),
            })}
          </AppText>
        )}
      </>
    );
  }

  return (
    <>
      <ClientSearchField value={query} onChangeText={setQuery} />
      <QueryState query={indexQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {renderMatches}
      </QueryState>
    </>
  );
}

/** Open while mounted. */
export function ClientPickerSheet(props: ClientPickerSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <Sheet title={t('picker.title')} onClose={props.onClose}>
      <ClientPicker {...props} />
    </Sheet>
  );
}
