import { buildTask } from '../../../test/support/recordBuilders';
import { getTaskGroup, groupTasks } from './taskGroups';

const now = new Date('2027-01-10T12:00');
const buildTaskDueAt = (localTime: string) =>
  buildTask({ due: new Date(localTime).toISOString() });

it.each([
  ['2027-01-09T18:00', 'overdue'],
  ['2027-01-10T11:59', 'overdue'],
  ['2027-01-10T23:59', 'today'],
  ['2027-01-11T00:01', 'upcoming'],
])('puts a task due at %s local time in %s', (localTime, expected) => {
  expect(getTaskGroup(buildTaskDueAt(localTime), now)).toBe(expected);
});

it.each([
  ['2027-01-10T09:00', 'today'],
  ['2027-01-09T23:00', 'overdue'],
])('puts an enquiry received at %s local time in %s', (localTime, expected) => {
  expect(
    getTaskGroup({ ...buildTaskDueAt(localTime), source: 'enquiry' }, now),
  ).toBe(expected);
});

it('never calls a completed task overdue', () => {
  expect(
    getTaskGroup({ ...buildTaskDueAt('2027-01-01T10:00'), done: true }, now),
  ).toBe('done');
});

it('keeps tasks without a due time in their own group', () => {
  expect(getTaskGroup(buildTask(), now)).toBe('undated');
});

it('orders open tasks by due time', () => {
  const [later, earlier] = [
    buildTaskDueAt('2027-02-01T10:00'),
    buildTaskDueAt('2027-01-20T10:00'),
  ];
  expect(groupTasks([later, earlier], now).upcoming).toEqual([earlier, later]);
});
