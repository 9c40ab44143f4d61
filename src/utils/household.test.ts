import { buildClient } from '../../test/support/recordBuilders';
import { listFamilyMembers, mergeHouseholds } from './household';

it('does not treat clients without a household as one family', () => {
  const clients = [buildClient(), buildClient()];
  expect(listFamilyMembers(clients[0]!, clients)).toEqual([]);
});

it('creates a household for two unrelated clients', () => {
  const [asha, kiran] = [buildClient(), buildClient()];
  const [first, second] = mergeHouseholds(asha, kiran, [asha, kiran]);
  expect(first?.householdId).toEqual(expect.any(String));
  expect(second?.householdId).toBe(first?.householdId);
});

it('moves the whole family of the relative', () => {
  const asha = buildClient({ householdId: 'first' });
  const [kiran, diya] = [
    buildClient({ householdId: 'second' }),
    buildClient({ householdId: 'second' }),
  ];
  expect(mergeHouseholds(asha, kiran, [asha, kiran, diya])).toEqual([
    { ...kiran, householdId: 'first' },
    { ...diya, householdId: 'first' },
  ]);
});
