import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  EmptyState,
  Fab,
  IconButton,
  QueryState,
  Screen,
} from '../../../components/common';
import { useRestoredQuery } from '../../../components/records';
import { useAccountGate } from '../../auth';
import { ClientList } from '../components/ClientList';
import { useSearchIndex } from '../useSearchIndex';

const TOOLS = [
  {
    name: 'sendToMany',
    route: 'SendToMany',
    icon: 'paper-plane',
    accent: 'emerald',
  },
  { name: 'goals', route: 'Goals', icon: 'flag', accent: 'violet' },
  { name: 'import', route: 'ClientImport', icon: 'download', accent: 'blue' },
  { name: 'export', route: 'ClientExport', icon: 'share', accent: 'orange' },
  { name: 'sync', route: 'SyncStatus', icon: 'cloud-done', accent: 'cyan' },
] as const;

type AccountRoute = (typeof TOOLS)[number]['route'] | 'ClientForm';

export default function ClientsScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const { requireAccount } = useAccountGate();
  const indexQuery = useRestoredQuery(
    useSearchIndex(),
    index => index.length === 0,
  );
  const [isToolSheetOpen, setIsToolSheetOpen] = useState(false);
  const hasClients = Boolean(indexQuery.data?.length);

  async function openRoute(route: AccountRoute): Promise<void> {
    if (await requireAccount()) {
      navigation.navigate(route);
    }
  }

  const addAction = { label: t('add'), onPress: () => openRoute('ClientForm') };
  return (
    <Screen
      kind="tab"
      title={t('title')}
      isScrollable={!hasClients}
      headerActions={
        <IconButton
          icon="ellipsis-horizontal-circle-outline"
          label={t('tools.title')}
          onPress={() => setIsToolSheetOpen(true)}
        />
      }
      floatingAction={hasClients && <Fab {...addAction} />}
    >
      <QueryState query={indexQuery}>
        {index =>
          hasClients ? (
            <ClientList index={index} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={addAction}
            >
              <Button
                variant="text"
                icon="download-outline"
                label={t('empty.import')}
                onPress={() => openRoute('ClientImport')}
              />
            </EmptyState>
          )
        }
      </QueryState>
      {isToolSheetOpen && (
        <ActionSheet
          title={t('tools.title')}
          onClose={() => setIsToolSheetOpen(false)}
          actions={TOOLS.map(({ name, route, icon, accent }) => ({
            icon,
            accent,
            title: t(`tools.${name}`),
            subtitle: t(`tools.${name}Hint`),
            onPress: () => openRoute(route),
          }))}
        />
      )}
    </Screen>
  );
}
