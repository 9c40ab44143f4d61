import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorState,
  ListRow,
  ListSkeleton,
  RowGroup,
  Section,
} from '../../../components/common';
import { formatNumber } from '../../../utils/money';
import { useAddTaskAction } from '../../tasks';
import { selectHighlights } from '../agenda/agendaViews';
import { useAgenda } from '../hooks/useAgenda';
import { useCampaign } from '../hooks/useCampaign';
import { useContactLog } from '../hooks/useContactLog';
import { AgendaRow } from './AgendaRow';
import { ComposeSheet, type ComposeTarget } from './ComposeSheet';

const MAX_ROW_COUNT = 5;

/** Home's list of whom to contact and what to do today. */
export function TodaySection(): ReactElement {
  const { t } = useTranslation(['outreach', 'common']);
  const navigation = useNavigation();
  const addTaskAction = useAddTaskAction();
  const { data: items, error, refetch, today } = useAgenda(1);
  const contactLog = useContactLog();
  const [target, setTarget] = useState<ComposeTarget | null>(null);
  const remainingCount = useCampaign().remainingRecipients.length;
  // The row that was used last stays in view with its mark; earlier ones give way to rows that wait.
  const [lastReference, setLastReference] = useState<string | null>(null);
  const highlights = useMemo(
    () =>
      selectHighlights(items ?? [], {
        today,
        maxCount: MAX_ROW_COUNT,
        isContacted: item =>
          item.reference !== lastReference && contactLog.isContacted(item),
      }),
    [contactLog, items, lastReference, today],
  );
  const hiddenCount = (items?.length ?? 0) - highlights.length;
  const openToday = (): void => navigation.navigate('Today');

  return (
    <Section
      title={t('today.title')}
      action={{
        label: t('common:actions.seeAll'),
        accessibilityLabel: `${t('common:actions.seeAll')}: ${t('today.title')}`,
        onPress: openToday,
      }}
    >
      {!items &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} isCompact />
        ) : (
          <ListSkeleton rowCount={2} />
        ))}
      {items && (
        <RowGroup>
          {remainingCount > 0 && (
            <ListRow
              icon="paper-plane"
              title={t('campaign.resume')}
              subtitle={t('campaign.remaining', { count: remainingCount })}
              onPress={() => navigation.navigate('SendToMany')}
            />
          )}
          {highlights.map(item => (
            <AgendaRow
              key={item.reference}
              item={item}
              today={today}
              contactLog={contactLog}
              onCompose={client => {
                setLastReference(item.reference);
                setTarget({ item, client });
              }}
            />
          ))}
          {items.length === 0 && (
            <ListRow
              icon="sunny"
              accent="amber"
              title={t('today.emptyTitle')}
              subtitle={t('today.emptyMessage')}
            />
          )}
          {items.length === 0 && (
            <Button variant="text" size="small" icon="add" {...addTaskAction} />
          )}
          {hiddenCount > 0 && (
            <Button
              variant="text"
              size="small"
              label={t('today.more', {
                hiddenCount: formatNumber(hiddenCount),
              })}
              onPress={openToday}
            />
          )}
        </RowGroup>
      )}
      {target && <ComposeSheet {...target} onClose={() => setTarget(null)} />}
    </Section>
  );
}
