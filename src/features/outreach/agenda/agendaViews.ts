import { compareText, groupItems } from '../../../utils/collections';
import type { CalendarDate } from '../../../utils/dates';
import { compareKinds, type AgendaItem, type AgendaKind } from './agenda';

/** The order in which the kinds get a row on Home. Tasks come early, so that three rows include one. */
const HIGHLIGHT_KINDS: readonly AgendaKind[] = [
  'enquiry',
  'birthday',
  'task',
  'anniversary',
  'premiumDue',
  'maturity',
];

/** Today first, then upcoming dates, then the most recently missed ones. */
function compareUrgency(
  first: AgendaItem,
  second: AgendaItem,
  today: CalendarDate,
): number {
  const isFirstPast = first.date < today;
  const isSecondPast = second.date < today;
  if (isFirstPast !== isSecondPast) {
    return isFirstPast ? 1 : -1;
  }
  return isFirstPast
    ? compareText(second.date, first.date)
    : compareText(first.date, second.date);
}

/**
 * Chooses at most `maxCount` items for Home. The kinds take turns, so that many due dates
 * hide no birthday or task, and contacted items give way to the rest.
 */
export function selectHighlights(
  items: readonly AgendaItem[],
  options: {
    today: CalendarDate;
    maxCount: number;
    isContacted: (item: AgendaItem) => boolean;
    /** This item is included in addition to `maxCount`. */
    pinnedReference?: string;
  },
): AgendaItem[] {
  const { today, maxCount, isContacted, pinnedReference } = options;
  const orderedItems = [...items].sort(
    (first, second) =>
      compareKinds(first, second) || compareUrgency(first, second, today),
  );
  const pendingItems = orderedItems.filter(item => !isContacted(item));
  const interleavedItems = HIGHLIGHT_KINDS.flatMap(kind =>
    pendingItems
      .filter(item => item.kind === kind)
      .slice(0, maxCount)
      .map((item, rank) => ({ item, rank })),
  )
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
  const selectedItems = new Set(
    [...interleavedItems, ...orderedItems.filter(isContacted)].slice(
      0,
      maxCount,
    ),
  );
  return orderedItems.filter(
    item => selectedItems.has(item) || item.reference === pinnedReference,
  );
}

interface AgendaSection {
  /** Null for the section of everything before today. */
  date: CalendarDate | null;
  items: AgendaItem[];
}

/** Groups an agenda into today, overdue, and each later day, in that order. */
export function groupAgendaByDay(
  items: readonly AgendaItem[],
  today: CalendarDate,
): AgendaSection[] {
  const orderedItems = [
    ...items.filter(item => item.date === today),
    ...items.filter(item => item.date < today).reverse(),
    ...items.filter(item => item.date > today),
  ];
  return [
    ...groupItems(orderedItems, item => (item.date < today ? null : item.date)),
  ].map(([date, dayItems]) => ({ date, items: dayItems }));
}
