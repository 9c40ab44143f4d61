import { request } from 'react-native-permissions';
import { contacts } from './contacts';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

const { getAllWithoutPhotos } = jest.requireMock('react-native-contacts');

function mockContact(changes: object) {
  getAllWithoutPhotos.mockResolvedValue([
    {
      recordID: '1',
      givenName: 'Asha',
      familyName: 'Mehta',
      phoneNumbers: [],
      postalAddresses: [],
      ...changes,
    },
  ]);
}

it('converts a contact, whose month counts from 1', async () => {
  mockContact({
    phoneNumbers: [{ label: 'mobile', number: '098765 43210' }],
    postalAddresses: [{ city: '' }, { city: 'Surat' }],
    birthday: { year: 1984, month: 1, day: 31 },
  });

  expect(await contacts.listContacts()).toEqual([
    {
      id: '1',
      name: 'Asha Mehta',
      phoneNumbers: ['098765 43210'],
      city: 'Surat',
      birthDate: '1984-01-31',
    },
  ]);
});

it("prefers Android's display name", async () => {
  mockContact({ displayName: 'Dr Asha Mehta' });

  expect(await contacts.listContacts()).toMatchObject([
    { name: 'Dr Asha Mehta' },
  ]);
});

it.each([undefined, 1604])(
  'has no birth date when the year is %s',
  async year => {
    mockContact({ birthday: { year, month: 3, day: 12 } });

    expect(await contacts.listContacts()).toMatchObject([{ birthDate: null }]);
  },
);

it('reports a denied permission', async () => {
  jest.mocked(request).mockResolvedValueOnce('denied');

  expect(await contacts.listContacts()).toBe('denied');
});
