import {
  buildClient,
  buildPolicy,
  buildTask,
} from '../../../../test/support/recordBuilders';
import { toCalendarDate } from '../../../utils/dates';
import { buildAgenda, type AgendaRecords } from './agenda';

const TODAY = '2027-01-10';

function listAgenda(
  records: Partial<AgendaRecords>,
  today = TODAY,
  dayCount = 1,
) {
  return buildAgenda(
    { clients: [], policies: [], tasks: [], ...records },
    today,
    dayCount,
  );
}

describe('birthdays and anniversaries', () => {
  const leapDayClient = buildClient({ dob: '2000-02-29' });

  it.each([
    '2027-02-28T00:01',
    '2027-02-28T23:59',
    '2028-02-29T00:01',
    '2028-02-29T23:59',
  ])('lists a 29 February birthday at %s', localTime => {
    expect(
      listAgenda(
        { clients: [leapDayClient] },
        toCalendarDate(new Date(localTime)),
      ),
    ).toMatchObject([{ kind: 'birthday' }]);
  });

  it.each(['2027-03-01', '2028-02-28'])(
    'does not list a 29 February birthday on %s',
    today => {
      expect(listAgenda({ clients: [leapDayClient] }, today)).toEqual([]);
    },
  );

  it('counts the years across the end of the year', () => {
    const clients = [buildClient({ anniversaryDate: '2003-01-02' })];
    expect(listAgenda({ clients }, '2027-12-28', 7)).toMatchObject([
      { kind: 'anniversary', date: '2028-01-02', yearCount: 25 },
    ]);
  });

  it('ends a 7-day range on the seventh day', () => {
    const clients = [
      buildClient({ dob: '1990-01-16' }),
      buildClient({ dob: '1990-01-17' }),
    ];
    expect(listAgenda({ clients }, TODAY, 7)).toMatchObject([
      { date: '2027-01-16' },
    ]);
  });

  it('does not count the day of birth as a birthday', () => {
    expect(listAgenda({ clients: [buildClient({ dob: TODAY })] })).toEqual([]);
  });

  it('gives a wish in advance another reference than the day itself', () => {
    const clients = [buildClient({ dob: '1990-01-11' })];
    expect(listAgenda({ clients }, TODAY, 7)[0]?.reference).not.toBe(
      listAgenda({ clients }, '2027-01-11')[0]?.reference,
    );
  });

  it('gives each year its own reference', () => {
    const clients = [buildClient({ dob: '1990-01-10' })];
    expect(listAgenda({ clients })[0]?.reference).not.toBe(
      listAgenda({ clients }, '2028-01-10')[0]?.reference,
    );
  });
});

describe('policy dates', () => {
  const client = buildClient();
  const listPolicyAgenda = (fields: object) =>
    listAgenda({
      clients: [client],
      policies: [buildPolicy({ clientId: client.id, ...fields })],
    });

  it.each([
    ['2027-01-17', 1],
    ['2027-01-18', 0],
    ['2026-12-11', 1],
    ['2026-12-10', 0],
  ])(
    'lists a due date from 7 days ahead to 30 days past: %s',
    (nextDue, expectedCount) => {
      expect(listPolicyAgenda({ nextDue })).toHaveLength(expectedCount);
    },
  );

  it('lists a maturity date', () => {
    expect(listPolicyAgenda({ maturityDate: '2027-01-12' })).toMatchObject([
      { kind: 'maturity' },
    ]);
  });

  it('leaves out a policy that is not active', () => {
    expect(listPolicyAgenda({ nextDue: TODAY, status: 'surrendered' })).toEqual(
      [],
    );
  });

  it('derives no due date that the agent did not enter', () => {
    expect(
      listPolicyAgenda({ startDate: '2020-01-10', nextDue: null }),
    ).toEqual([]);
  });
});

describe('tasks', () => {
  const buildTaskDueAt = (localTime: string) =>
    buildTask({ due: new Date(localTime).toISOString() });

  it('lists overdue tasks and tasks of the local day', () => {
    const tasks = [
      '2027-01-11T00:01',
      '2027-01-10T00:01',
      '2026-06-01T10:00',
    ].map(buildTaskDueAt);
    expect(listAgenda({ tasks }).map(item => item.date)).toEqual([
      '2026-06-01',
      TODAY,
    ]);
  });

  it('leaves out completed and undated tasks', () => {
    expect(
      listAgenda({
        tasks: [
          { ...buildTaskDueAt('2027-01-10T10:00'), done: true },
          buildTask(),
        ],
      }),
    ).toEqual([]);
  });

  it('lists an open enquiry with its prospect', () => {
    const client = buildClient();
    const tasks = [buildTask({ source: 'enquiry', clientId: client.id })];
    expect(listAgenda({ clients: [client], tasks })).toMatchObject([
      { kind: 'enquiry', client },
    ]);
  });
});
