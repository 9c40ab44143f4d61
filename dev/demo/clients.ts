import { addDays, format, set, subYears } from 'date-fns';
import { randomUUID } from 'node:crypto';
import type { RecordDraft } from '../../src/database/records';
import { calculateHumanLifeValue } from '../../src/utils/finance';
import type { ApiAccount } from '../api/apiAccount';

/** Dates are relative to the day of seeding, so that Today has something to show. */
function getDate(dayOffset: number, yearsAgo = 0): string {
  return format(
    subYears(addDays(new Date(), dayOffset), yearsAgo),
    'yyyy-MM-dd',
  );
}

function getTimestamp(dayOffset: number, hours: number): string {
  return set(addDays(new Date(), dayOffset), {
    hours,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

export interface DemoClientIds {
  asha: string;
  kiran: string;
  rohit: string;
  imran: string;
  sunita: string;
  neha: string;
}

function createClients(ids: DemoClientIds): RecordDraft<'client'>[] {
  const householdId = randomUUID();
  // No mobile number in India starts with 5, so a demo message reaches nobody.
  const getPhone = (index: number): string =>
    `+9155501${String(10_000 + index * 137)}`;
  const clients: Omit<RecordDraft<'client'>, 'phone'>[] = [
    {
      id: ids.asha,
      name: 'Asha Patel',
      city: 'Surat',
      dob: getDate(0, 38),
      anniversaryDate: getDate(12, 14),
      language: 'gu',
      salutation: 'આશાબેન',
      tags: ['VIP', 'Doctor'],
      householdId,
      notes: 'Runs a clinic in Adajan. Prefers calls after 7 pm.',
    },
    {
      id: ids.kiran,
      name: 'Kiran Patel',
      city: 'Surat',
      dob: getDate(95, 41),
      language: 'gu',
      tags: ['Business'],
      householdId,
    },
    { name: 'Diya Patel', city: 'Surat', dob: getDate(20, 6), householdId },
    {
      id: ids.rohit,
      name: 'Rohit Desai',
      city: 'Navsari',
      dob: getDate(140, 34),
      tags: ['Business'],
    },
    {
      id: ids.imran,
      name: 'Imran Vora',
      city: 'Surat',
      dob: getDate(3, 45),
      language: 'hi',
    },
    {
      id: ids.sunita,
      name: 'सुनीता शर्मा',
      city: 'Vapi',
      dob: getDate(200, 52),
      anniversaryDate: getDate(1, 25),
      language: 'hi',
      salutation: 'सुनीता जी',
      tags: ['VIP'],
    },
    {
      id: ids.neha,
      name: 'Neha Kapadia',
      city: 'Surat',
      pipelineStage: 'prospect',
      tags: ['website'],
    },
    {
      name: 'ભાવેશ ચૌધરી',
      city: 'Bardoli',
      dob: getDate(5, 29),
      language: 'gu',
      pipelineStage: 'prospect',
    },
    {
      name: 'Farida Contractor',
      city: 'Navsari',
      dob: getDate(26, 61),
      isMessagingOptedOut: true,
    },
    {
      name: 'Harpreet Singh',
      city: 'Surat',
      dob: getDate(60, 36),
      language: 'hi',
      tags: ['Business'],
    },
  ];
  return clients.map((client, index) => ({
    ...client,
    phone: getPhone(index),
  }));
}

function createPolicies(ids: DemoClientIds): RecordDraft<'policy'>[] {
  const createPolicy = (
    clientId: string,
    dueDayOffset: number,
    fields: Partial<RecordDraft<'policy'>>,
  ): RecordDraft<'policy'> => ({
    clientId,
    insurer: 'LIC',
    planName: 'New Endowment',
    policyNo: `08${String(6_421_907 + dueDayOffset * 7919)}`,
    sumAssured: 1_000_000,
    premium: 48_600,
    mode: 'yearly',
    startDate: getDate(dueDayOffset, 8),
    nextDue: getDate(dueDayOffset),
    status: 'active',
    ...fields,
  });
  return [
    createPolicy(ids.asha, 48, {
      planName: 'New Jeevan Anand',
      maturityDate: getDate(48, -13),
      nomineeName: 'Kiran Patel',
    }),
    createPolicy(ids.asha, 22, {
      planName: 'Term cover',
      policyType: 'term',
      insurer: 'HDFC Life',
      sumAssured: 5_000_000,
      premium: 9850,
    }),
    createPolicy(ids.kiran, 130, {
      planName: 'Family floater',
      policyType: 'health',
      insurer: 'Star Health',
      premium: 24_300,
    }),
    createPolicy(ids.rohit, 5, {
      premium: 18_400,
      mode: 'half',
      sumAssured: 750_000,
    }),
    createPolicy(ids.imran, -6, {
      premium: 6250,
      mode: 'quarterly',
      sumAssured: 500_000,
    }),
    createPolicy(ids.sunita, 16, {
      nextDue: null,
      maturityDate: getDate(16),
      startDate: getDate(16, 20),
    }),
  ];
}

function createAnalysis(clientId: string): RecordDraft<'needsAnalysis'> {
  const values = {
    income: 1_800_000,
    expenses: 540_000,
    liabilities: 2_400_000,
    existingCover: 6_000_000,
    discountRatePct: 6,
    workingYearCount: 22,
  };
  const { humanLifeValue, coverGap } = calculateHumanLifeValue({
    ...values,
    annualIncome: values.income,
    annualExpenses: values.expenses,
    discountRatePercent: values.discountRatePct,
    yearCount: values.workingYearCount,
  });
  return {
    ...values,
    clientId,
    ageYears: 38,
    retirementAgeYears: 60,
    hlv: Math.round(humanLifeValue),
    gap: Math.round(coverGap),
  };
}

/** A small client book with every kind of record. Every person in it is invented. */
export async function seedClientBook(
  account: ApiAccount,
): Promise<DemoClientIds> {
  const ids = {
    asha: randomUUID(),
    kiran: randomUUID(),
    rohit: randomUUID(),
    imran: randomUUID(),
    sunita: randomUUID(),
    neha: randomUUID(),
  };
  await account.pushRecords('client', createClients(ids));
  await account.pushRecords('policy', createPolicies(ids));
  await account.pushRecords('needsAnalysis', [createAnalysis(ids.asha)]);
  await account.pushRecords('goal', [
    {
      clientId: ids.asha,
      type: 'education',
      title: 'Diya’s college',
      targetToday: 2_500_000,
      years: 12,
      inflationPct: 8,
      returnPct: 12,
      savedNow: 600_000,
    },
    {
      clientId: ids.rohit,
      type: 'retirement',
      targetToday: 10_000_000,
      years: 26,
      inflationPct: 6,
      returnPct: 12,
      savedNow: 450_000,
    },
    {
      type: 'short',
      title: 'New office',
      targetToday: 800_000,
      years: 3,
      inflationPct: 6,
      returnPct: 7,
      savedNow: 520_000,
    },
  ]);
  await account.pushRecords('task', [
    {
      title: 'Collect KYC papers',
      clientId: ids.imran,
      due: getTimestamp(0, 16),
      done: false,
    },
    {
      title: 'Term insurance',
      clientId: ids.neha,
      due: getTimestamp(0, 0),
      done: false,
      source: 'enquiry',
    },
    {
      title: 'Submit revival form at the branch',
      due: getTimestamp(-2, 11),
      done: false,
    },
    {
      title: 'Discuss extra term cover',
      clientId: ids.asha,
      due: getTimestamp(2, 19),
      done: false,
    },
    { title: 'Order visiting cards', done: false },
    {
      title: 'Update the nominee',
      clientId: ids.asha,
      due: getTimestamp(-9, 12),
      done: true,
    },
  ]);
  await account.pushRecords('shareEvent', [
    {
      clientId: ids.asha,
      channel: 'call',
      purpose: 'call',
      at: getTimestamp(-9, 19),
    },
    {
      clientId: ids.asha,
      channel: 'whatsapp',
      purpose: 'premiumDue',
      at: getTimestamp(-40, 10),
    },
  ]);
  return ids;
}

export async function seedDemoData(account: ApiAccount): Promise<void> {
  await seedClientBook(account);
}
