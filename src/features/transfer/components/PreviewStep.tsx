import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ChipWrap,
  Chip,
  EmptyState,
  HeroCard,
  HeroStatistics,
  HeroValue,
  ListRow,
  Notice,
  Screen,
} from '../../../components/common';
import { GroupedList } from '../../../components/records';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { useCountFormatter } from '../hooks/useCountFormatter';
import type { ImportFlow, ImportSource } from '../hooks/useImportFlow';
import type { ImportPlan, PlannedRow } from '../importPlan';
import { PreviewRow } from './PreviewRow';

const ROW_FILTERS = {
  new: row => row.status === 'new',
  check: row => row.status === 'new' && row.issues.length > 0,
  invalid: row => row.status === 'invalid',
  duplicate: row => row.status === 'duplicate',
} satisfies Record<string, (row: PlannedRow) => boolean>;

type FilterName = keyof typeof ROW_FILTERS;

function groupRows({
  rows,
}: ImportPlan): { name: FilterName; items: PlannedRow[] }[] {
  return (Object.keys(ROW_FILTERS) as FilterName[])
    .map(name => ({ name, items: rows.filter(ROW_FILTERS[name]) }))
    .filter(group => group.items.length > 0);
}

interface PreviewStepProps {
  flow: ImportFlow;
  source: ImportSource;
  plan: ImportPlan;
  hasSaveFailed?: boolean;
}

function PlanSummary({ flow, source, plan }: PreviewStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { fileName, table, tables } = source;
  const skippedCount = plan.rows.filter(row => row.status !== 'new').length;
  const hasOtherDateOrder = plan.rows.some(row =>
    row.issues.some(issue => issue.code === 'otherDateOrder'),
  );
  const showColumns = (): void => flow.showStep({ name: 'columns', source });
  return (
    <>
      <HeroCard>
        <HeroValue
          caption={t('preview.newClients')}
          value={formatNumber(plan.newClientCount)}
        />
        <HeroStatistics
          statistics={[
            {
              label: t('preview.newPolicies'),
              value: formatNumber(plan.newPolicyCount),
            },
            { label: t('preview.skipped'), value: formatNumber(skippedCount) },
          ]}
        />
      </HeroCard>
      {table.kind === 'sheet' && (
        <Card isPadded={false}>
          <ListRow
            icon="grid-outline"
            accent="violet"
            title={t('columns.title')}
            subtitle={joinDetails([
              fileName,
              tables.length > 1 &&
                t('preview.oneSheet', {
                  sheetName: table.sheetName,
                  sheetCount: tables.length,
                }),
              t('preview.matchedColumns', {
                matched: Object.keys(table.mapping).length,
                total: table.headers.length,
              }),
            ])}
            onPress={showColumns}
          />
        </Card>
      )}
      {hasOtherDateOrder && table.kind === 'sheet' && (
        <Notice
          tone="warning"
          message={t('preview.otherDateOrder')}
          action={{ label: t('preview.changeDateOrder'), onPress: showColumns }}
        />
      )}
    </>
  );
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { flow, source, plan, hasSaveFailed } = props;
  const { t } = useTranslation(['transfer', 'common']);
  const formatCounts = useCountFormatter();
  const groups = useMemo(() => groupRows(plan), [plan]);
  const [filterName, setFilterName] = useState(groups[0]?.name);
  const visibleGroups = useMemo(
    () => groups.filter(group => group.name === filterName),
    [groups, filterName],
  );
  const counts = formatCounts({
    clientCount: plan.newClientCount,
    policyCount: plan.newPolicyCount,
  });

  return (
    <Screen
      title={t('preview.title')}
      isScrollable={false}
      footer={
        <>
          {hasSaveFailed && (
            <Notice tone="error" message={t('preview.saveFailed')} />
          )}
          {counts === '' ? (
            <Button
              variant="outline"
              label={t('preview.startAgain')}
              onPress={() => flow.showStep({ name: 'source' })}
            />
          ) : (
            <Button
              label={t('preview.import', { counts })}
              onPress={() => flow.savePlan(source, plan)}
            />
          )}
        </>
      }
    >
      <GroupedList
        groups={visibleGroups}
        getKey={row => String(row.rowNumber)}
        renderRow={row => (
          <PreviewRow row={row} hasRowNumbers={source.table.kind === 'sheet'} />
        )}
        header={
          <View style={styles.header}>
            {counts === '' && <Notice message={t('preview.nothingNew')} />}
            <PlanSummary {...props} />
            <ChipWrap>
              {groups.map(({ name, items }) => (
                <Chip
                  key={name}
                  label={t(`preview.filters.${name}`, {
                    number: formatNumber(items.length),
                  })}
                  isSelected={name === filterName}
                  onPress={() => setFilterName(name)}
                />
              ))}
            </ChipWrap>
          </View>
        }
        emptyState={
          <EmptyState icon="document-outline" title={t('failures.empty')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, gap: spacing.md },
});
