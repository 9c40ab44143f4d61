import { buildClient } from '../../../../test/support/recordBuilders';
import type { Client } from '../../../database/records';
import {
  EMPTY_RECIPIENT_FILTER,
  selectRecipients,
  type RecipientFilter,
} from './recipients';

const asha = buildClient({
  name: 'Asha',
  phone: '+919000000001',
  city: 'Surat',
  tags: ['VIP'],
  language: 'gu',
});
const bina = buildClient({
  name: 'Bina',
  phone: '+919000000002',
  city: 'surat ',
  pipelineStage: 'prospect',
});
const chirag = buildClient({
  name: 'Chirag',
  phone: '+919000000003',
  city: 'Navsari',
  tags: ['Doctor'],
});

function selectNames(
  filter: Partial<RecipientFilter>,
  clients: Client[] = [chirag, bina, asha],
) {
  return selectRecipients(
    clients,
    { ...EMPTY_RECIPIENT_FILTER, ...filter },
    'en',
  ).recipients.map(client => client.name);
}

it.each<[string, Partial<RecipientFilter>, string[]]>([
  ['nothing', {}, ['Asha', 'Bina', 'Chirag']],
  ['any of two tags', { tags: ['VIP', 'Doctor'] }, ['Asha', 'Chirag']],
  ['stage', { stages: ['prospect'] }, ['Bina']],
  ['city, ignoring case', { cities: ['Surat'] }, ['Asha', 'Bina']],
  [
    'language, with the default for clients without one',
    { languages: ['en'] },
    ['Bina', 'Chirag'],
  ],
  [
    'city and stage together',
    { cities: ['Surat'], stages: ['client'] },
    ['Asha'],
  ],
])('filters by %s', (_description, filter, expectedNames) => {
  expect(selectNames(filter)).toEqual(expectedNames);
});

it('leaves out and counts clients who opted out', () => {
  const selection = selectRecipients(
    [asha, { ...bina, isMessagingOptedOut: true }],
    EMPTY_RECIPIENT_FILTER,
    'en',
  );
  expect(selection).toEqual({ recipients: [asha], optedOutCount: 1 });
});

describe('one per family', () => {
  const earlierMember = {
    ...bina,
    householdId: 'family',
    createdAt: '2026-01-01T00:00:00.000Z',
  };
  const laterMember = { ...asha, householdId: 'family' };

  it('keeps the member who was added first', () => {
    expect(
      selectNames({ isOnePerFamily: true }, [
        laterMember,
        earlierMember,
        chirag,
      ]),
    ).toEqual(['Bina', 'Chirag']);
  });

  it('falls back to a member who has not opted out', () => {
    expect(
      selectNames({ isOnePerFamily: true }, [
        laterMember,
        { ...earlierMember, isMessagingOptedOut: true },
      ]),
    ).toEqual(['Asha']);
  });

  it('sends once to a shared number', () => {
    expect(
      selectNames({ isOnePerFamily: true }, [
        asha,
        { ...bina, phone: asha.phone },
      ]),
    ).toEqual(['Asha']);
  });
});
