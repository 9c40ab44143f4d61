import { i18n } from '../../../i18n';
import type { Language } from '../../../i18n/languages';
import type { DailySummary } from '../../../services/reminders/reminderSchedule';
import { groupItems } from '../../../utils/collections';
import type { CalendarDate } from '../../../utils/dates';
import {
  AGENDA_KINDS,
  type AgendaItem,
  type AgendaKind,
} from '../agenda/agenda';

/** Returns text such as `2 birthdays, 1 task`. */
export function formatKindCounts(
  kinds: readonly AgendaKind[],
  language: Language,
): string {
  const t = i18n.getFixedT(language, 'outreach');
  const kindGroups = groupItems(kinds, kind => kind);
  return AGENDA_KINDS.flatMap(kind => {
    const count = kindGroups.get(kind)?.length;
    return count ? t(`reminders.counts.${kind}`, { count }) : [];
  }).join(', ');
}

/** One summary of counts for each day that has an item. Open tasks from before today count as today's. */
export function buildDailySummaries(
  items: readonly AgendaItem[],
  today: CalendarDate,
  language: Language,
): DailySummary[] {
  const title = i18n.getFixedT(language, 'outreach')('reminders.summaryTitle');
  const currentItems = items.filter(
    item => item.date >= today || 'task' in item,
  );
  return [
    ...groupItems(currentItems, item =>
      item.date < today ? today : item.date,
    ),
  ].map(([date, dayItems]) => ({
    date,
    title,
    body: formatKindCounts(
      dayItems.map(item => item.kind),
      language,
    ),
  }));
}
