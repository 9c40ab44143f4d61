import type { Entity, RecordDraft } from '../../src/database/records';

const TIMESTAMP = '2027-01-01T04:30:00.000Z';

export const clientDraft: RecordDraft<'client'> = {
  name: 'Asha Patel',
  phone: '+919876543210',
};

/** A valid draft of each entity, linked to `clientId` where the entity has a client. */
export function buildDrafts(clientId: string): {
  [E in Entity]: RecordDraft<E>;
} {
  return {
    client: clientDraft,
    policy: {
      clientId,
      insurer: 'LIC',
      planName: 'Jeevan Anand',
      policyNo: '012345678',
      sumAssured: 1_000_000,
      premium: 18_400.55,
      mode: 'half',
      startDate: '2023-02-16',
      status: 'active',
    },
    goal: {
      clientId,
      type: 'education',
      targetToday: 2_000_000,
      years: 12,
      inflationPct: 8,
      returnPct: 12,
      savedNow: 0,
    },
    needsAnalysis: {
      clientId,
      income: 1_200_000,
      expenses: 300_000,
      liabilities: 0,
      existingCover: 0,
      hlv: 11_505_021,
      gap: 11_505_021,
    },
    calcRun: {
      clientId,
      calcType: 'emi',
      inputs: { principal: 500_000, rate_percent: 9 },
      outputs: { emi: 10_379.18 },
    },
    task: {
      clientId,
      title: 'પ્રિય આશાબેનને ફોન કરવો',
      due: TIMESTAMP,
      done: false,
    },
    attempt: {
      exam: 'life',
      mode: 'mock',
      answers: [-1],
      score: 0,
      total: 1,
      startedAt: TIMESTAMP,
      finishedAt: TIMESTAMP,
      questionIds: ['life-001'],
      questions: [
        {
          id: 'life-001',
          text: 'Who regulates insurance?',
          options: ['IRDAI', 'RBI', 'SEBI', 'PFRDA'],
          answer: 0,
          explanation: 'IRDAI Act, 1999',
          chapter: null,
        },
      ],
    },
    creation: {
      templateId: 'diwali-hi',
      heading: 'प्रिय आशा जी, दीपावली की हार्दिक शुभकामनाएँ',
      layout: 'footer',
    },
    shareEvent: {
      clientId,
      channel: 'whatsapp',
      recipientPhone: '+919876543210',
      at: TIMESTAMP,
    },
  };
}
