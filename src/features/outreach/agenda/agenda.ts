import type { Client, Policy, Task } from '../../../database/records';
import { compareText, indexById } from '../../../utils/collections';
import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../../../utils/dates';

interface AgendaEntry {
  /** Identifies one occurrence. A ShareEvent with this `reference` marks it as contacted. */
  reference: string;
  date: CalendarDate;
}

export interface CelebrationItem extends AgendaEntry {
  kind: 'birthday' | 'anniversary';
  client: Client;
  yearCount: number;
}

export interface PolicyItem extends AgendaEntry {
  kind: 'premiumDue' | 'maturity';
  client: Client;
  policy: Policy;
}

export interface TaskItem extends AgendaEntry {
  kind: 'task' | 'enquiry';
  client: Client | null;
  task: Task;
}

export type AgendaItem = CelebrationItem | PolicyItem | TaskItem;
export type AgendaKind = AgendaItem['kind'];

export interface AgendaRecords {
  clients: readonly Client[];
  policies: readonly Policy[];
  tasks: readonly Task[];
}

/** In order of display within one day. */
export const AGENDA_KINDS: readonly AgendaKind[] = [
  'enquiry',
  'birthday',
  'anniversary',
  'premiumDue',
  'maturity',
  'task',
];

/** A client needs notice to pay, so policy dates appear this many days ahead. */
const POLICY_NOTICE_DAY_COUNT = 7;
/** A due date that was never moved stays listed for the usual grace period. */
const GRACE_DAY_COUNT = 30;

/** Maps `MM-DD` to its date in the range. 29 February falls on the 28th in a common year. */
function mapMonthDays(
  today: CalendarDate,
  dayCount: number,
): Map<string, CalendarDate> {
  const dates = new Map<string, CalendarDate>();
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const date = addCalendarDays(today, dayIndex);
    dates.set(date.slice(5), date);
    if (date.endsWith('02-28') && addCalendarDays(date, 1).endsWith('03-01')) {
      dates.set('02-29', date);
    }
  }
  return dates;
}

function listCelebrations(
  clients: readonly Client[],
  today: CalendarDate,
  dayCount: number,
): CelebrationItem[] {
  const datesByMonthDay = mapMonthDays(today, dayCount);
  const items: CelebrationItem[] = [];
  const addItem = (
    kind: CelebrationItem['kind'],
    client: Client,
    firstDate: CalendarDate | null,
  ): void => {
    const date = firstDate && datesByMonthDay.get(firstDate.slice(5));
    if (date && date > firstDate) {
      const yearCount =
        Number(date.slice(0, 4)) - Number(firstDate.slice(0, 4));
      // A wish sent in advance leaves the day itself to be marked.
      const suffix = date > today ? ':advance' : '';
      items.push({
        kind,
        reference: `${kind}:${client.id}:${date}${suffix}`,
        date,
        client,
        yearCount,
      });
    }
  };
  for (const client of clients) {
    addItem('birthday', client, client.dob);
    addItem('anniversary', client, client.anniversaryDate);
  }
  return items;
}

function listPolicyDates(
  policies: readonly Policy[],
  clientsById: Map<string, Client>,
  today: CalendarDate,
  dayCount: number,
): PolicyItem[] {
  const graceStartDate = addCalendarDays(today, -GRACE_DAY_COUNT);
  const lastDate = addCalendarDays(
    today,
    Math.max(dayCount - 1, POLICY_NOTICE_DAY_COUNT),
  );
  const items: PolicyItem[] = [];
  const addItem = (
    kind: PolicyItem['kind'],
    policy: Policy,
    date: CalendarDate | null,
    firstDate: CalendarDate,
  ): void => {
    const client =
      date &&
      date >= firstDate &&
      date <= lastDate &&
      clientsById.get(policy.clientId);
    if (client) {
      items.push({
        kind,
        reference: `${kind}:${policy.id}:${date}`,
        date,
        client,
        policy,
      });
    }
  };
  for (const policy of policies) {
    if (policy.status === 'active') {
      addItem('premiumDue', policy, policy.nextDue, graceStartDate);
      addItem('maturity', policy, policy.maturityDate, today);
    }
  }
  return items;
}

function listOpenTasks(
  tasks: readonly Task[],
  clientsById: Map<string, Client>,
  today: CalendarDate,
  dayCount: number,
): TaskItem[] {
  const endTime = parseCalendarDate(addCalendarDays(today, dayCount)).getTime();
  return tasks.flatMap(task => {
    const kind = task.source === 'enquiry' ? 'enquiry' : 'task';
    const due = task.due ?? (kind === 'enquiry' ? task.createdAt : null);
    if (task.done || !due || Date.parse(due) >= endTime) {
      return [];
    }
    return {
      kind,
      reference: `${kind}:${task.id}`,
      date: toCalendarDate(new Date(due)),
      client: clientsById.get(task.clientId ?? '') ?? null,
      task,
    };
  });
}

function getSortText(item: AgendaItem): string {
  return 'task' in item ? (item.task.due ?? '') : item.client.name;
}

export function compareKinds(first: AgendaItem, second: AgendaItem): number {
  return AGENDA_KINDS.indexOf(first.kind) - AGENDA_KINDS.indexOf(second.kind);
}

/** Lists what falls in the `dayCount` days that start with `today`, and what is overdue, by date. */
export function buildAgenda(
  { clients, policies, tasks }: AgendaRecords,
  today: CalendarDate,
  dayCount: number,
): AgendaItem[] {
  const clientsById = indexById(clients);
  return [
    ...listCelebrations(clients, today, dayCount),
    ...listPolicyDates(policies, clientsById, today, dayCount),
    ...listOpenTasks(tasks, clientsById, today, dayCount),
  ].sort(
    (first, second) =>
      compareText(first.date, second.date) ||
      compareKinds(first, second) ||
      compareText(getSortText(first), getSortText(second)),
  );
}
