import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  HeroCard,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Section,
} from '../../../components/common';
import { useIsRestoring } from '../../../hooks/api/useSyncStatus';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePlatform } from '../../../platform/context';
import type { Account } from '../../../services/account';
import { useTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/money';
import { formatClientCsv } from '../exportCsv';
import { useCountFormatter } from '../hooks/useCountFormatter';
import { useCsvFile } from '../hooks/useCsvFile';
import type { ImportFlow, SourceFailure } from '../hooks/useImportFlow';
import { useLastImport } from '../hooks/useLastImport';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../parsing/importTable';

const LIMITS = {
  maxRowCount: formatNumber(MAX_ROW_COUNT),
  maxMegabytes: MAX_FILE_MEGABYTES,
};

function FailureNotice({
  failure: { code, rowNumber },
}: {
  failure: SourceFailure;
}): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { linking } = usePlatform();
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => linking.openSettings(),
  };
  return (
    <Notice
      tone="error"
      message={t(`failures.${code}`, { ...LIMITS, rowNumber })}
      action={code === 'contactsDenied' ? settingsAction : undefined}
    />
  );
}

function LastImportSection({
  account,
}: {
  account: Account;
}): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  const language = useLanguage();
  const formatCounts = useCountFormatter();
  const { summary, isUndoing, requestUndo } = useLastImport(account);
  return (
    summary && (
      <Section title={t('source.lastImport')}>
        <Card isPadded={false}>
          <ListRow
            icon="time-outline"
            accent="slate"
            title={formatCounts(summary)}
            subtitle={formatDate(summary.importedAt, language, 'dateTime')}
            button={
              <Button
                variant="tinted"
                size="small"
                label={t('common:actions.undo')}
                accessibilityLabel={t('undo.action')}
                isLoading={isUndoing}
                onPress={requestUndo}
              />
            }
          />
        </Card>
      </Section>
    )
  );
}

interface SourceStepProps {
  account: Account;
  flow: ImportFlow;
  failure: SourceFailure | undefined;
}

export function SourceStep({
  account,
  flow,
  failure,
}: SourceStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { hero } = useTheme().colors;
  const isRestoring = useIsRestoring();
  const csvFile = useCsvFile(account);

  function saveBlankSheet(): void {
    csvFile.mutate({
      target: 'save',
      fileName: 'pehchaan-blank-sheet.csv',
      formatText: () => formatClientCsv({ clients: [], policies: [] }),
    });
  }

  return (
    <Screen title={t('importTitle')}>
      {isRestoring && <Notice message={t('source.restoring')} />}
      {failure ? (
        <FailureNotice failure={failure} />
      ) : (
        <HeroCard>
          <AppText variant="title" color={hero.text}>
            {t('source.heading')}
          </AppText>
          <AppText variant="small" color={hero.caption}>
            {t('source.promise')}
          </AppText>
        </HeroCard>
      )}
      <Section title={t('source.choose')}>
        <RowGroup>
          <ListRow
            icon="people-outline"
            accent="blue"
            title={t('source.contacts')}
            subtitle={t('source.contactsHint')}
            onPress={flow.openContacts}
          />
          <ListRow
            icon="document-text-outline"
            title={t('source.file')}
            subtitle={t('source.fileHint', LIMITS)}
            onPress={flow.openFile}
          />
        </RowGroup>
      </Section>
      <LastImportSection account={account} />
      <Section title={t('source.tips')}>
        <RowGroup>
          <ListRow
            icon="grid-outline"
            accent="violet"
            title={t('source.columnsTip')}
            subtitle={t('source.columnsTipHint')}
          />
          <ListRow
            icon="download-outline"
            accent="orange"
            title={t('source.blankSheet')}
            subtitle={t('source.blankSheetHint')}
            onPress={saveBlankSheet}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
