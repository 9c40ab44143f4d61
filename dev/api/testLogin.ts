/** The account that `npm run dev` fills with demo data. It signs in with an ordinary one-time code. */
export const demoIdentifier = '9876543210';

/** The brand kit of the demo account and of test accounts. */
export const sampleBrandKit = {
  name: 'Priya Shah',
  designation: 'Insurance Advisor',
  phone: '+919876543210',
  whatsapp: '+919876543210',
  email: 'priya@example.com',
  city: 'Surat',
  languages: ['en', 'hi', 'gu'] as ('en' | 'hi' | 'gu')[],
};
