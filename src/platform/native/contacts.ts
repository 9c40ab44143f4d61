import NativeContacts, { type Contact } from 'react-native-contacts';
import { toCalendarDate } from '../../utils/dates';
import type { Contacts, PhoneContact } from '../types';
import { requestCapability } from './permissions';

// Apple's contact sync stores a birthday without a year as 1604.
const MIN_BIRTH_YEAR = 1900;

function convertBirthday(birthday: Contact['birthday']): string | null {
  if (!birthday?.year || birthday.year < MIN_BIRTH_YEAR) {
    return null;
  }
  // Both platforms count months from 1, whatever the library's comments say.
  return toCalendarDate(
    new Date(birthday.year, birthday.month - 1, birthday.day),
  );
}

function convertContact(contact: Contact): PhoneContact {
  const { displayName, givenName, middleName, familyName, company } = contact;
  // Only Android has a display name.
  const fullName = [givenName, middleName, familyName]
    .filter(Boolean)
    .join(' ');
  return {
    id: contact.recordID,
    name: displayName || fullName || company || '',
    phoneNumbers: contact.phoneNumbers.map(({ number }) => number),
    city: contact.postalAddresses.find(({ city }) => city)?.city ?? null,
    birthDate: convertBirthday(contact.birthday),
  };
}

export const contacts: Contacts = {
  async listContacts() {
    if (!(await requestCapability('contacts'))) {
      return 'denied';
    }
    return (await NativeContacts.getAllWithoutPhotos()).map(convertContact);
  },
};
