import { i18n } from '../../../i18n';
import type { Language } from '../../../i18n/languages';
import { formatDate, type CalendarDate } from '../../../utils/dates';
import { formatExactRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import type { AgendaItem } from './agenda';

interface ItemDescription {
  title: string;
  subtitle: string;
}

export function describeAgendaItem(
  item: AgendaItem,
  today: CalendarDate,
  language: Language,
): ItemDescription {
  const t = i18n.getFixedT(language, 'outreach');
  const isToday = item.date === today;
  const date = formatDate(item.date, language, 'dayMonth');
  switch (item.kind) {
    case 'birthday':
    case 'anniversary':
      return {
        title: item.client.name,
        subtitle: joinDetails([
          t(isToday ? `row.${item.kind}Today` : `row.${item.kind}`),
          t('row.yearCount', { count: item.yearCount }),
        ]),
      };
    case 'premiumDue': {
      const amount =
        item.policy.premium > 0
          ? formatExactRupees(item.policy.premium)
          : t('row.premium');
      const datedKey = item.date < today ? 'row.wasDueOn' : 'row.dueOn';
      return {
        title: item.client.name,
        subtitle: t(isToday ? 'row.dueToday' : datedKey, { amount, date }),
      };
    }
    case 'maturity':
      return {
        title: item.client.name,
        subtitle: t('row.maturesOn', { date }),
      };
    case 'enquiry':
      return {
        title: item.client?.name ?? item.task.title,
        subtitle: joinDetails([
          t('row.enquiry'),
          item.client && item.task.title,
        ]),
      };
    case 'task': {
      const time = item.task.due && formatDate(item.task.due, language, 'time');
      return {
        title: item.task.title,
        subtitle: joinDetails([
          item.date < today ? `${t('today.overdue')}, ${date}` : time,
          item.client?.name,
        ]),
      };
    }
  }
}
