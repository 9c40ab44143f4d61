import {
  buildClient,
  buildPolicy,
  buildTask,
} from '../../../../test/support/recordBuilders';
import { buildAgenda } from './agenda';
import { groupAgendaByDay, selectHighlights } from './agendaViews';

const today = '2027-01-10';
const clients = ['Asha', 'Bina', 'Chirag', 'Dev'].map(name =>
  buildClient({ name, dob: '1990-01-10' }),
);
const policies = ['2026-12-20', '2027-01-12'].map(nextDue =>
  buildPolicy({ clientId: clients[0]!.id, nextDue }),
);
const tasks = [buildTask({ due: '2027-01-10T10:30:00.000Z' })];
const agenda = buildAgenda({ clients, policies, tasks }, today, 1);

describe('selectHighlights', () => {
  it('shows every kind before a second item of one kind', () => {
    expect(
      selectHighlights(agenda, {
        today,
        maxCount: 3,
        isContacted: () => false,
      }),
    ).toMatchObject([
      { kind: 'birthday' },
      { kind: 'premiumDue', date: '2027-01-12' },
      { kind: 'task' },
    ]);
  });

  it('replaces a contacted item when others wait', () => {
    const [firstItem] = selectHighlights(agenda, {
      today,
      maxCount: 3,
      isContacted: item => item.client?.name === 'Asha',
    });
    expect(firstItem?.client?.name).toBe('Bina');
  });

  it('keeps the pinned item beside the one that replaces it', () => {
    const highlights = selectHighlights(agenda, {
      today,
      maxCount: 1,
      isContacted: item => item.client?.name === 'Asha',
      pinnedReference: `birthday:${clients[0]!.id}:${today}`,
    });
    expect(highlights.map(item => item.client?.name)).toEqual(['Asha', 'Bina']);
  });

  it('gives a task a row before a due date', () => {
    expect(
      selectHighlights(agenda, {
        today,
        maxCount: 2,
        isContacted: () => false,
      }),
    ).toMatchObject([{ kind: 'birthday' }, { kind: 'task' }]);
  });

  it('keeps a contacted item in its position when there is room', () => {
    const [firstItem] = selectHighlights(agenda, {
      today,
      maxCount: 9,
      isContacted: item => item.client?.name === 'Asha',
    });
    expect(firstItem?.client?.name).toBe('Asha');
  });
});

it('groups today first, then overdue, then later days', () => {
  expect(groupAgendaByDay(agenda, today).map(section => section.date)).toEqual([
    today,
    null,
    '2027-01-12',
  ]);
});
