import { addHours, format, parseISO, setHours, startOfHour } from 'date-fns';
import { boolean, object, string, type InferType } from 'yup';
import { RECORD_LIMITS } from '../../database/recordLimits';
import type { RecordDraft, Task } from '../../database/records';
import { toCalendarDate } from '../../utils/dates';
import { createRequiredTextRule, createTextRule } from '../../utils/validation';

export const taskSchema = object({
  title: createRequiredTextRule(RECORD_LIMITS.task.title),
  dueDate: string().nullable().defined(),
  /** `HH:mm` in the phone's time zone. */
  dueTime: string().required(),
  clientId: string().nullable().defined(),
  notes: createTextRule(RECORD_LIMITS.task.notes),
  done: boolean().required(),
});

type TaskValues = InferType<typeof taskSchema>;

const FIRST_WORKING_HOUR = 10;

/** A new task is due at the next full hour, but not before the working day starts. */
function getDefaultDue(now: Date): Date {
  const nextHour = startOfHour(addHours(now, 1));
  return setHours(nextHour, Math.max(nextHour.getHours(), FIRST_WORKING_HOUR));
}

export function toTaskValues(task: Partial<Task>, now: Date): TaskValues {
  const due = task.due ? parseISO(task.due) : getDefaultDue(now);
  return {
    title: task.title ?? '',
    dueDate: task.due === null ? null : toCalendarDate(due),
    dueTime: format(due, 'HH:mm'),
    clientId: task.clientId ?? null,
    notes: task.notes ?? '',
    done: task.done ?? false,
  };
}

export function toTaskDraft({
  dueDate,
  dueTime,
  notes,
  ...values
}: TaskValues): RecordDraft<'task'> {
  return {
    ...values,
    due: dueDate && parseISO(`${dueDate}T${dueTime}`).toISOString(),
    notes: notes || null,
  };
}
