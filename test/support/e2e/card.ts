import type { Page } from '@playwright/test';
import type { Phone } from './phone';

export const CARD_DESIGN_IDS = [
  'classic',
  'royal',
  'arch',
  'sunrise',
  'modern',
] as const;

const allFields = {
  whatsapp: '+919825012345',
  email: 'priyadarshini.shah@suratinsurance.example.com',
  agentCode: '0412345-86B',
  arn: 'ARN-123456',
};

/** Brand kits that fill every line of a card. */
export const longBrandKits = {
  en: {
    ...allFields,
    name: 'Priyadarshini Venkatanarasimharajuvaripeta Shah',
    designation: 'Senior Life Insurance Advisor and Chairman’s Club Member',
    city: 'Thiruvananthapuram',
  },
  hi: {
    ...allFields,
    name: 'श्रीमती प्रियदर्शिनी लक्ष्मीनारायण चतुर्वेदी श्रीवास्तव',
    designation: 'वरिष्ठ जीवन बीमा सलाहकार एवं चेयरमैन क्लब सदस्य',
    city: 'मुज़फ़्फ़रनगर',
  },
  gu: {
    ...allFields,
    name: 'શ્રીમતી પ્રિયદર્શિનીબેન ઘનશ્યામભાઈ લક્ષ્મીનારાયણ ત્રિવેદી',
    designation: 'વરિષ્ઠ જીવન વીમા સલાહકાર અને ચૅરમૅન ક્લબ સભ્ય',
    city: 'સુરેન્દ્રનગર',
  },
};

/** Selects a design on the open VisitingCard screen and returns the shared PNG. */
export async function shareCard(
  page: Page,
  phone: Phone,
  designId: (typeof CARD_DESIGN_IDS)[number],
): Promise<Buffer> {
  const sharedCount = await phone.countFiles('sharedFiles');
  await page
    .getByRole('radio', { name: phone.translate(`card:designs.${designId}`) })
    .click();
  await page
    .getByRole('button', { name: phone.translate('card:shareImage') })
    .click();
  return (await phone.waitForFile('sharedFiles', sharedCount)).bytes;
}
