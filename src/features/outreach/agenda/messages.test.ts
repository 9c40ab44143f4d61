import {
  buildClient,
  buildPolicy,
} from '../../../../test/support/recordBuilders';
import type { Client, Policy } from '../../../database/records';
import type { Language } from '../../../i18n/languages';
import { buildAgenda } from './agenda';
import { createAgendaMessage, maskPolicyNumber } from './messages';

const today = '2027-01-10';

function createMessage(
  clientFields: Partial<Client>,
  policyFields?: Partial<Policy>,
  language: Language = 'en',
) {
  const client = buildClient(clientFields);
  const policies = policyFields
    ? [buildPolicy({ clientId: client.id, ...policyFields })]
    : [];
  const [item] = buildAgenda(
    { clients: [client], policies, tasks: [] },
    today,
    7,
  );
  return createAgendaMessage(item!, client, {
    language,
    today,
    agentName: 'Meera Shah',
  });
}

it('wishes in the given language, by salutation, and signs', () => {
  expect(
    createMessage({ dob: '1990-01-10', salutation: 'આશાબેન' }, undefined, 'gu'),
  ).toMatch(/^પ્રિય આશાબેન, જન્મદિવસની હાર્દિક.*\n– Meera Shah$/);
});

it('wishes in advance before the day', () => {
  expect(createMessage({ dob: '1990-01-12' })).toContain(
    'happy birthday in advance',
  );
});

it('names the amount, the masked policy and the date in a reminder', () => {
  expect(createMessage({}, { nextDue: '2027-01-15' })).toContain(
    'the premium of ₹18,400 for your Jeevan Anand policy (••••5678) is due on 15 January 2027',
  );
});

it('leaves out what an imported policy lacks', () => {
  expect(
    createMessage(
      {},
      { nextDue: '2027-01-05', premium: 0, planName: '', policyNo: '' },
    ),
  ).toContain('the premium for your policy was due on 5 January 2027');
});

it.each(['$t(texts.policy)', '{{date}}', '$& <b>'])(
  'keeps the name %s as text',
  name => {
    expect(createMessage({ name }, { nextDue: '2027-01-15' })).toContain(
      `Dear ${name}, a gentle reminder: the premium of ₹18,400 for your Jeevan Anand policy (••••5678) is due on 15 January 2027.`,
    );
  },
);

it.each([
  ['012345678', '••••5678'],
  ['1234', '••••34'],
  ['7', '••••'],
  ['', ''],
])('masks the policy number "%s" as "%s"', (policyNo, expected) => {
  expect(maskPolicyNumber(policyNo)).toBe(expected);
});
