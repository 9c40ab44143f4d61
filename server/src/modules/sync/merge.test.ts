import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { StoredChange } from './changes.js';
import { mergeChanges } from './merge.js';
import { RECORD_SCHEMAS } from './recordSchemas.js';
import type { Change } from './schemas.js';

const NOW = new Date('2027-01-10T10:00:00.000Z');
const MINUTE_MS = 60_000;
const id = randomUUID();

function buildVersion(minuteOffset: number, name = 'Asha'): Change {
  const updatedAt = new Date(
    NOW.getTime() + minuteOffset * MINUTE_MS,
  ).toISOString();
  return {
    entity: 'client',
    record: RECORD_SCHEMAS.client.parse({
      id,
      updatedAt,
      name,
      phone: '9876543210',
    }),
  };
}

function mergeOneByOne(changes: Change[]): Change[] {
  const storedChanges = changes.reduce<StoredChange[]>((stored, change) => {
    const { writes } = mergeChanges(
      stored,
      [{ ...change, mutationId: randomUUID() }],
      NOW,
    );
    return writes.length > 0 ? writes : stored;
  }, []);
  return storedChanges.map(({ entity, record }) => ({ entity, record }));
}

function getMergedTime(changes: Change[]): number {
  return (
    Date.parse(mergeOneByOne(changes)[0]?.record.updatedAt ?? '') -
    NOW.getTime()
  );
}

it('chooses the same winner in any order of arrival', () => {
  const versions = fc.array(
    fc
      .tuple(
        fc.integer({ min: -2, max: 2 }),
        fc.constantFrom('Asha', 'आशा', 'આશા'),
      )
      .map(([offset, name]) => buildVersion(offset, name)),
    { minLength: 2, maxLength: 6 },
  );
  const orderings = versions.chain(list =>
    fc.tuple(
      fc.constant(list),
      fc.shuffledSubarray(list, { minLength: list.length }),
    ),
  );

  fc.assert(
    fc.property(orderings, ([list, shuffledList]) => {
      expect(mergeOneByOne(shuffledList)).toEqual(mergeOneByOne(list));
    }),
    { seed: 1 },
  );
});

it('lets an earlier deletion beat a later edit', () => {
  const deletion: Change = {
    entity: 'client',
    record: { id, updatedAt: '2020-01-01T00:00:00.000Z', deleted: true },
  };

  expect(mergeOneByOne([buildVersion(0), deletion, buildVersion(1)])).toEqual([
    deletion,
  ]);
});

it('keeps a time that is five minutes ahead', () => {
  expect(getMergedTime([buildVersion(5)])).toBe(5 * MINUTE_MS);
});

it('clamps a time that is six minutes ahead to the server time', () => {
  expect(getMergedTime([buildVersion(6)])).toBe(0);
});

it('clamps to just after a stored version that is itself ahead', () => {
  expect(getMergedTime([buildVersion(4), buildVersion(600)])).toBe(
    4 * MINUTE_MS + 1,
  );
});
