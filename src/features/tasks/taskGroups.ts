import { endOfDay } from 'date-fns';
import type { Task } from '../../database/records';
import { compareText, groupItems } from '../../utils/collections';

export const TASK_GROUPS = [
  'overdue',
  'today',
  'upcoming',
  'undated',
  'done',
] as const;

export type TaskGroup = (typeof TASK_GROUPS)[number];

export function getTaskGroup(task: Task, now: Date): TaskGroup {
  if (task.done) {
    return 'done';
  }
  if (!task.due) {
    return 'undated';
  }
  const dueTime = Date.parse(task.due);
  // An enquiry's task is due on arrival, so it is overdue only from the next day.
  const deadline =
    task.source === 'enquiry' ? endOfDay(dueTime).getTime() : dueTime;
  if (deadline < now.getTime()) {
    return 'overdue';
  }
  return dueTime <= endOfDay(now).getTime() ? 'today' : 'upcoming';
}

function compareTasks(first: Task, second: Task): number {
  return first.done
    ? compareText(second.updatedAt, first.updatedAt)
    : compareText(first.due ?? first.createdAt, second.due ?? second.createdAt);
}

/** Open tasks are in order of due time, and completed ones start with the latest. */
export function groupTasks(
  tasks: readonly Task[],
  now: Date,
): Record<TaskGroup, Task[]> {
  const groups = groupItems(tasks, task => getTaskGroup(task, now));
  const sortGroup = (group: TaskGroup): Task[] =>
    groups.get(group)?.sort(compareTasks) ?? [];
  return {
    overdue: sortGroup('overdue'),
    today: sortGroup('today'),
    upcoming: sortGroup('upcoming'),
    undated: sortGroup('undated'),
    done: sortGroup('done'),
  };
}
