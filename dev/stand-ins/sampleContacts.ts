import type { PhoneContact } from '../../src/platform/types';

/** An invented address book, with the number formats and gaps of a real one. */
export const sampleContacts: PhoneContact[] = [
  {
    id: '1',
    name: 'Asha Mehta',
    phoneNumbers: ['+91 98765 00001'],
    city: 'Surat',
    birthDate: '1984-03-12',
  },
  {
    id: '2',
    name: 'Bhavesh Desai',
    phoneNumbers: ['098765-00002', '0261 2345678'],
    city: 'Navsari',
    birthDate: null,
  },
  {
    id: '3',
    name: 'कविता शर्मा',
    phoneNumbers: ['9876500003'],
    city: null,
    birthDate: '1992-02-29',
  },
  {
    id: '4',
    name: 'જીજ્ઞેશ પટેલ',
    phoneNumbers: ['919876500004'],
    city: 'Vadodara',
    birthDate: null,
  },
  {
    id: '5',
    name: 'Farhan Shaikh',
    phoneNumbers: ['+971 50 123 4567'],
    city: 'Dubai',
    birthDate: '1979-11-02',
  },
  {
    id: '6',
    name: 'Customer care',
    phoneNumbers: ['121'],
    city: null,
    birthDate: null,
  },
  {
    id: '7',
    name: 'Meera Iyer',
    phoneNumbers: [],
    city: null,
    birthDate: null,
  },
];
