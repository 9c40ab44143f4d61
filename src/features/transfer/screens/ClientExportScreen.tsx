import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  EmptyState,
  HeroCard,
  HeroStatistics,
  HeroValue,
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  Screen,
} from '../../../components/common';
import { useRestoredQuery } from '../../../components/records';
import { combineQueries } from '../../../hooks/api/useRecordViews';
import { useRecords } from '../../../hooks/api/useRecords';
import { useAccount, type Account } from '../../../services/account';
import { getToday } from '../../../utils/dates';
import { formatNumber } from '../../../utils/money';
import { SignInPrompt } from '../../auth';
import { formatClientCsv } from '../exportCsv';
import { useCsvFile, type CsvFileRequest } from '../hooks/useCsvFile';
import type { ClientBook } from '../importPlan';

function ExportActions({
  account,
  book,
}: {
  account: Account;
  book: ClientBook;
}): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { mutate, isPending, variables } = useCsvFile(account);

  function getButtonProps(target: CsvFileRequest['target']): {
    isLoading: boolean;
    isDisabled: boolean;
    onPress: () => void;
  } {
    const isLoading = isPending && variables.target === target;
    return {
      isLoading,
      isDisabled: isPending && !isLoading,
      onPress: () =>
        mutate({
          target,
          fileName: `pehchaan-clients-${getToday()}.csv`,
          formatText: () => formatClientCsv(book),
        }),
    };
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon="share-social-outline"
        label={t('common:actions.share')}
        {...getButtonProps('share')}
      />
      <Button
        icon="download-outline"
        label={t('export.save')}
        {...getButtonProps('save')}
      />
    </ButtonRow>
  );
}

function ExportSummary({
  book: { clients, policies },
}: {
  book: ClientBook;
}): ReactElement {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  if (clients.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('export.empty')}
        message={t('export.emptyHint')}
        action={{
          label: t('importTitle'),
          onPress: () => navigation.navigate('ClientImport'),
        }}
      />
    );
  }
  return (
    <>
      <HeroCard>
        <HeroValue
          caption={t('export.clients')}
          value={formatNumber(clients.length)}
        />
        <HeroStatistics
          statistics={[
            {
              label: t('export.policies'),
              value: formatNumber(policies.length),
            },
            { label: t('export.format'), value: 'CSV' },
          ]}
        />
      </HeroCard>
      <RowGroup>
        <ListRow
          icon="grid-outline"
          title={t('export.excel')}
          subtitle={t('export.excelHint')}
        />
        <ListRow
          icon="repeat-outline"
          accent="blue"
          title={t('export.reimport')}
          subtitle={t('export.reimportHint')}
        />
      </RowGroup>
      <Notice tone="warning" message={t('export.privacy')} />
    </>
  );
}

export default function ClientExportScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const account = useAccount();
  const query = useRestoredQuery(
    combineQueries({
      clients: useRecords('client'),
      policies: useRecords('policy'),
    }),
    // A file of a partly restored book would pass for a complete one.
    () => true,
  );
  const book = query.data;
  return (
    <Screen
      title={t('exportTitle')}
      footer={
        account &&
        book &&
        book.clients.length > 0 && (
          <ExportActions account={account} book={book} />
        )
      }
    >
      {account ? (
        <QueryState query={query}>
          {data => <ExportSummary book={data} />}
        </QueryState>
      ) : (
        <SignInPrompt
          icon="document-text-outline"
          title={t('export.visitorTitle')}
          message={t('export.visitor')}
        />
      )}
    </Screen>
  );
}
