import { useMemo } from 'react';
import { useRestoredQuery } from '../../../components/records';
import { useRecords } from '../../../hooks/api/useRecords';
import {
  combineQueries,
  type QueryResult,
} from '../../../hooks/api/useRecordViews';
import { useToday } from '../../../hooks/useNow';
import { type CalendarDate } from '../../../utils/dates';
import { buildAgenda, type AgendaItem } from '../agenda/agenda';

/** Follows the records and the change of day. */
export function useAgenda(
  dayCount: number,
): QueryResult<AgendaItem[]> & { today: CalendarDate } {
  const today = useToday();
  const query = combineQueries({
    clients: useRecords('client'),
    policies: useRecords('policy'),
    tasks: useRecords('task'),
  });
  const { clients, policies, tasks } = query.data ?? {};
  const data = useMemo(
    () =>
      clients &&
      policies &&
      tasks &&
      buildAgenda({ clients, policies, tasks }, today, dayCount),
    [clients, policies, tasks, today, dayCount],
  );
  return {
    ...useRestoredQuery({ ...query, data }, items => items.length === 0),
    today,
  };
}
