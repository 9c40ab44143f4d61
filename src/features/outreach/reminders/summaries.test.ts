import {
  buildClient,
  buildPolicy,
  buildTask,
} from '../../../../test/support/recordBuilders';
import { buildAgenda } from '../agenda/agenda';
import { buildDailySummaries } from './summaries';

const today = '2027-01-10';
const clients = ['1990-01-10', '1985-01-10', '1970-01-12'].map(dob =>
  buildClient({ dob }),
);
const policies = ['2027-01-05', '2027-01-12'].map(nextDue =>
  buildPolicy({ clientId: clients[0]!.id, nextDue }),
);
const tasks = [
  buildTask({ title: 'Call Asha Patel', due: '2027-01-02T05:00:00.000Z' }),
];

it('gives each day with items a summary of counts only', () => {
  expect(
    buildDailySummaries(
      buildAgenda({ clients, policies, tasks }, today, 30),
      today,
      'en',
    ),
  ).toEqual([
    { date: today, title: 'Your day is ready', body: '2 birthdays, 1 task' },
    {
      date: '2027-01-12',
      title: 'Your day is ready',
      body: '1 birthday, 1 premium due',
    },
  ]);
});
