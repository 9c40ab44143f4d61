import { addHours } from 'date-fns';
import { buildTask } from '../../../test/support/recordBuilders';
import {
  buildReminderSchedule,
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSources,
} from './reminderSchedule';

const now = new Date('2027-01-10T09:00');
const taskAlertText = {
  title: 'A task is due',
  body: 'Open Pehchaan to see it.',
};
const summaries = ['2027-01-10', '2027-01-11'].map(date => ({
  date,
  title: 'Today',
  body: '1 birthday',
}));
const buildTaskDueIn = (hourCount: number) =>
  buildTask({ due: addHours(now, hourCount).toISOString() });

function buildSchedule(sources: Partial<ReminderSources>) {
  return buildReminderSchedule(
    {
      settings: DEFAULT_REMINDER_SETTINGS,
      summaries: [],
      tasks: [],
      taskAlertText,
      ...sources,
    },
    now,
  );
}

it('schedules each remaining summary at the chosen local time', () => {
  expect(buildSchedule({ summaries })).toMatchObject([
    {
      triggerTime: new Date('2027-01-11T08:30').getTime(),
      link: 'pehchaan://today',
    },
  ]);
});

it('links a task alert to its task, without the title', () => {
  const task = buildTaskDueIn(2);
  expect(buildSchedule({ tasks: [task] })).toEqual([
    {
      id: `task-${task.id}`,
      ...taskAlertText,
      triggerTime: Date.parse(task.due!),
      link: `pehchaan://tasks/${task.id}`,
    },
  ]);
});

it('leaves out past, completed and undated tasks', () => {
  expect(
    buildSchedule({
      tasks: [
        buildTaskDueIn(-1),
        { ...buildTaskDueIn(1), done: true },
        buildTask(),
      ],
    }),
  ).toEqual([]);
});

it('keeps the earliest 64 notifications', () => {
  const tasks = Array.from({ length: 100 }, (_, index) =>
    buildTaskDueIn(100 - index),
  );
  const schedule = buildSchedule({ tasks, summaries });
  expect(schedule).toHaveLength(64);
  expect(schedule.at(-1)?.triggerTime).toBe(addHours(now, 63).getTime());
});

it.each([
  [{ isSummaryEnabled: false }, /^task-/],
  [{ isTaskAlertEnabled: false }, /^summary-/],
])('respects the setting %o', (change, expectedId) => {
  const settings = { ...DEFAULT_REMINDER_SETTINGS, ...change };
  expect(
    buildSchedule({ settings, summaries, tasks: [buildTaskDueIn(1)] }),
  ).toMatchObject([{ id: expect.stringMatching(expectedId) }]);
});
