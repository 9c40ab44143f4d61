import type { RejectedMutation } from '../../database/outboxTable';

const TITLE_FIELDS = ['name', 'title', 'planName', 'policyNo', 'heading'];

const FIELD_REASONS = {
  phone: ['phone', 'recipientPhone'],
  name: ['name', 'title', 'planName', 'nomineeName'],
  text: [
    'notes',
    'city',
    'tags',
    'salutation',
    'insurer',
    'policyNo',
    'heading',
    'message',
  ],
  date: [
    'dob',
    'anniversaryDate',
    'startDate',
    'nextDue',
    'maturityDate',
    'due',
    'at',
    'updatedAt',
  ],
  amount: [
    'sumAssured',
    'premium',
    'targetToday',
    'savedNow',
    'income',
    'expenses',
    'liabilities',
    'existingCover',
  ],
  size: ['inputs', 'outputs', 'questions'],
};

type RejectionReason = keyof typeof FIELD_REASONS | 'other';

/** Groups the server's technical reason into one that the catalogues can explain. */
export function getRejectionReason({
  rejection,
}: RejectedMutation): RejectionReason {
  const match = Object.entries(FIELD_REASONS).find(([, fields]) =>
    fields.includes(rejection.field ?? ''),
  );
  return (match?.[0] as RejectionReason | undefined) ?? 'other';
}

/** The text by which the agent knows the record, if it has any. */
export function getRecordTitle({
  record,
}: RejectedMutation): string | undefined {
  return TITLE_FIELDS.map(field => record[field]).find(
    (value): value is string => typeof value === 'string' && value !== '',
  );
}
