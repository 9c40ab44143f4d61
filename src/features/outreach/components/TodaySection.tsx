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

const MAX_ROW_COUNT = 3;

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
  const [lastReference, setLastReference] = useState<string>();
  const highlights = useMemo(
    () =>
      selectHighlights(items ?? [], {
        today,
        maxCount: MAX_ROW_COUNT,
        isContacted: contactLog.isContacted,
        pinnedReference: lastReference,
      }),
    [contactLog, items, lastReference, today],
  );
  const seeAllLabel =
    items && items.length > highlights.length
      ? t('today.seeAll', { itemCount: formatNumber(items.length) })
      : t('common:actions.seeAll');

  return (
    <Section
      title={t('today.title')}
      action={{
        label: seeAllLabel,
        accessibilityLabel: `${seeAllLabel}: ${t('today.title')}`,
        onPress: () => navigation.navigate('Today'),
      }}
    >
      {!items &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} isCompact />
        ) : (
          <ListSkeleton rowCount={MAX_ROW_COUNT} />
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
        </RowGroup>
      )}
      {target && <ComposeSheet {...target} onClose={() => setTarget(null)} />}
    </Section>
  );
}
