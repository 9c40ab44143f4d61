import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  IconButton,
  ListRow,
  ListSkeleton,
  QueryState,
  Sheet,
  showSaveError,
  useConfirmation,
} from '../../../components/common';
import { RecordSection } from '../../../components/records';
import type { CalcRun } from '../../../database/records';
import { useDeleteRecord } from '../../../hooks/api/useRecords';
import { useClientRecords } from '../../../hooks/api/useRecordViews';
import { useLanguage } from '../../../hooks/useLanguage';
import { useTheme } from '../../../theme';
import { sortNewestFirst } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { getBadge, isCalculatorId } from '../catalog';
import { describeCalcRun } from '../model/calcRun';
import { CalculatorSearch } from './CalculatorSearch';

function CalcRunRow({ calcRun }: { calcRun: CalcRun }): ReactElement {
  const { t } = useTranslation(['calculators', 'common']);
  const language = useLanguage();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const confirm = useConfirmation();
  const deleteCalcRun = useDeleteRecord('calcRun');
  const { id, calcType, updatedAt } = calcRun;
  const {
    title,
    results: [headline],
  } = describeCalcRun(calcRun, language);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('saved.deleteTitle'),
      message: t('saved.deleteMessage', { title }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCalcRun.mutate(id, {
        onError: showSaveError,
      });
    }
  }

  return (
    <ListRow
      {...(isCalculatorId(calcType)
        ? getBadge(calcType)
        : { icon: 'calculator-outline' })}
      title={title}
      subtitle={headline && `${headline.label}: ${headline.value}`}
      subtitleTone="text"
      onPress={() =>
        navigation.navigate('Calculator', {
          calculatorId: calcType,
          calcRunId: id,
        })
      }
      trailing={
        <IconButton
          icon="trash-outline"
          color={colors.textSecondary}
          label={t('saved.delete', { title })}
          onPress={confirmDeletion}
        />
      }
    >
      <AppText variant="caption" tone="textSecondary">
        {formatDate(updatedAt, language)}
      </AppText>
    </ListRow>
  );
}

/** The section of a client's screen that lists, reopens and starts calculations. */
export function SavedCalculations({
  clientId,
}: {
  clientId: string;
}): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const query = useClientRecords('calcRun', clientId);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {calcRuns => (
          <RecordSection
            title={t('saved.title')}
            addAction={{
              label: t('saved.add'),
              onPress: () => setIsChoosing(true),
            }}
            emptyHint={t('saved.emptyMessage')}
          >
            {sortNewestFirst(calcRuns).map(calcRun => (
              <CalcRunRow key={calcRun.id} calcRun={calcRun} />
            ))}
          </RecordSection>
        )}
      </QueryState>
      {isChoosing && (
        <Sheet title={t('saved.choose')} onClose={() => setIsChoosing(false)}>
          <CalculatorSearch
            onSelect={calculatorId => {
              setIsChoosing(false);
              navigation.navigate('Calculator', { calculatorId, clientId });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
