import { buildClient } from '../../../test/support/recordBuilders';
import { findLikelyDuplicate } from './duplicates';

const asha = buildClient({
  name: 'Asha Patel',
  dob: '1985-03-04',
  householdId: 'patel-family',
});
const otherPhone = '+919000000001';

it.each(['asha  patel', 'Patel Asha', 'Ashaben Patel', 'આશાબેન પટેલ'])(
  'recognises %s on the same number',
  name => {
    expect(
      findLikelyDuplicate({ name, phone: asha.phone, dob: null }, [asha]),
    ).toEqual({ client: asha, reason: 'samePerson' });
  },
);

it('reports the same name on another number', () => {
  expect(
    findLikelyDuplicate({ name: 'Asha Patel', phone: otherPhone, dob: null }, [
      asha,
    ])?.reason,
  ).toBe('sameName');
});

it('accepts a namesake with another birth date', () => {
  expect(
    findLikelyDuplicate(
      { name: 'Asha Patel', phone: otherPhone, dob: '1999-01-01' },
      [asha],
    ),
  ).toBeNull();
});

it('reports another name on the same number', () => {
  expect(
    findLikelyDuplicate({ name: 'Kiran Patel', phone: asha.phone, dob: null }, [
      asha,
    ])?.reason,
  ).toBe('samePhone');
});

it('accepts a family member who shares the number', () => {
  const kiran = {
    name: 'Kiran Patel',
    phone: asha.phone,
    dob: null,
    householdId: asha.householdId,
  };
  expect(findLikelyDuplicate(kiran, [asha])).toBeNull();
});

it('does not compare an edited client with itself', () => {
  expect(findLikelyDuplicate(asha, [asha])).toBeNull();
});
