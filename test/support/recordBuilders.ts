import {
  createId,
  RECORD_DEFAULTS,
  type Client,
  type Goal,
  type NeedsAnalysis,
  type Policy,
  type Task,
} from '../../src/database/records';

const TIMESTAMP = '2027-01-01T04:30:00.000Z';

function buildMetadata(): Pick<Client, 'id' | 'createdAt' | 'updatedAt'> {
  return { id: createId(), createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    ...buildMetadata(),
    ...RECORD_DEFAULTS.client,
    name: 'Asha Patel',
    phone: '+919876543210',
    ...overrides,
  };
}

export function buildPolicy(
  overrides: Partial<Policy> & Pick<Policy, 'clientId'>,
): Policy {
  return {
    ...buildMetadata(),
    ...RECORD_DEFAULTS.policy,
    insurer: 'LIC',
    planName: 'Jeevan Anand',
    policyNo: '012345678',
    sumAssured: 1_000_000,
    premium: 18_400,
    mode: 'yearly',
    startDate: '2020-01-15',
    status: 'active',
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    ...buildMetadata(),
    ...RECORD_DEFAULTS.goal,
    type: 'education',
    targetToday: 2_000_000,
    years: 12,
    inflationPct: 8,
    returnPct: 12,
    savedNow: 300_000,
    ...overrides,
  };
}

export function buildNeedsAnalysis(
  overrides: Partial<NeedsAnalysis> & Pick<NeedsAnalysis, 'clientId'>,
): NeedsAnalysis {
  return {
    ...buildMetadata(),
    ageYears: 35,
    retirementAgeYears: 60,
    workingYearCount: 25,
    discountRatePct: 6,
    income: 1_200_000,
    expenses: 300_000,
    liabilities: 2_500_000,
    existingCover: 5_000_000,
    hlv: 11_505_021,
    gap: 9_005_021,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    ...buildMetadata(),
    ...RECORD_DEFAULTS.task,
    title: 'Collect KYC papers',
    done: false,
    ...overrides,
  };
}
