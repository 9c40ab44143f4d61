import type { ContentInput } from '../../src/modules/content/schemas.js';
import { type Language, LANGUAGES } from '../../src/schemas/common.js';
import { createTranslationKeys } from './translation.js';

interface GuideText {
  title: string;
  summary: string;
  steps: [title: string, text: string][];
  note: string;
}

interface GuideDefinition extends Record<Language, GuideText> {
  id: string;
  websiteUrl: string;
  asOfDate?: string;
}

const GUIDE_DEFINITIONS: GuideDefinition[] = [
  {
    id: 'link-pan-aadhaar',
    websiteUrl: 'https://www.incometax.gov.in',
    asOfDate: '2023-03-31',
    en: {
      title: 'Link PAN with Aadhaar',
      summary: 'On the income tax website, for a fee of ₹1,000.',
      steps: [
        [
          'Open the income tax website',
          'Go to incometax.gov.in and choose Link Aadhaar.',
        ],
        [
          'Enter both numbers',
          'Type the PAN and the Aadhaar number. The name and date of birth must agree on both.',
        ],
        [
          'Pay the fee',
          'Pay ₹1,000 through e-Pay Tax, under Other Receipts (500). Keep the challan.',
        ],
        [
          'Submit the request',
          'Once the payment shows, return to Link Aadhaar, submit again and confirm the OTP.',
        ],
      ],
      note: 'A PAN that is not linked becomes inoperative. Menu names may have changed under the Income-tax Act, 2025. The client should type the OTP themselves.',
    },
    hi: {
      title: 'पैन को आधार से जोड़ें',
      summary: 'आयकर की वेबसाइट पर, ₹1,000 शुल्क के साथ।',
      steps: [
        ['आयकर की वेबसाइट खोलें', 'incometax.gov.in पर जाकर Link Aadhaar चुनें।'],
        [
          'दोनों नंबर भरें',
          'पैन और आधार नंबर लिखें। दोनों में नाम और जन्मतिथि एक जैसी होनी चाहिए।',
        ],
        [
          'शुल्क भरें',
          'e-Pay Tax में Other Receipts (500) चुनकर ₹1,000 भरें। चालान सँभालकर रखें।',
        ],
        [
          'अनुरोध भेजें',
          'भुगतान दिखने लगे तो Link Aadhaar पर लौटें, अनुरोध फिर भेजें और OTP डालें।',
        ],
      ],
      note: 'आधार से न जुड़ा पैन निष्क्रिय हो जाता है। आयकर अधिनियम 2025 के बाद मेन्यू के नाम बदले हो सकते हैं। OTP ग्राहक खुद डालें।',
    },
    gu: {
      title: 'પાન કાર્ડને આધાર સાથે લિંક કરો',
      summary: 'આવકવેરાની વેબસાઇટ પર, ₹1,000 ફી સાથે.',
      steps: [
        [
          'આવકવેરાની વેબસાઇટ ખોલો',
          'incometax.gov.in પર જઈને Link Aadhaar પસંદ કરો.',
        ],
        [
          'બંને નંબર ભરો',
          'પાન અને આધાર નંબર લખો. બંનેમાં નામ અને જન્મતારીખ સરખાં હોવાં જોઈએ.',
        ],
        [
          'ફી ભરો',
          'e-Pay Taxમાં Other Receipts (500) પસંદ કરી ₹1,000 ભરો. ચલણ સાચવી રાખો.',
        ],
        [
          'વિનંતી મોકલો',
          'ચુકવણી દેખાય પછી Link Aadhaar પર પાછા જઈ વિનંતી ફરી મોકલો અને OTP નાખો.',
        ],
      ],
      note: 'લિંક ન થયેલું પાન કાર્ડ નિષ્ક્રિય થઈ જાય છે. આવકવેરા અધિનિયમ 2025 પછી મેનૂનાં નામ બદલાયાં હોઈ શકે. OTP ગ્રાહક જાતે જ નાખે.',
    },
  },
  {
    id: 'link-aadhaar-mobile-app',
    websiteUrl: 'https://uidai.gov.in',
    en: {
      title: 'Link a mobile number to Aadhaar in the app',
      summary: 'From home with face authentication, for ₹75.',
      steps: [
        ['Sign in', 'Open UIDAI’s Aadhaar app and sign in.'],
        [
          'Choose the update',
          'Under services, choose the mobile number update.',
        ],
        [
          'Confirm the new number',
          'Enter the new number and the OTP sent to it.',
        ],
        ['Verify your face', 'Complete face authentication in good light.'],
        ['Pay', 'Pay ₹75 and keep the request number.'],
      ],
      note: 'If signing in or face authentication fails, use an Aadhaar centre. Check the current fee on UIDAI’s website.',
    },
    hi: {
      title: 'ऐप से आधार में मोबाइल नंबर जोड़ें',
      summary: 'घर बैठे, चेहरे की पहचान से, ₹75 में।',
      steps: [
        ['साइन इन करें', 'UIDAI का आधार ऐप खोलकर साइन इन करें।'],
        ['अपडेट चुनें', 'सेवाओं में मोबाइल नंबर अपडेट चुनें।'],
        ['नए नंबर की पुष्टि करें', 'नया नंबर और उस पर आया OTP डालें।'],
        ['चेहरे से पहचान कराएँ', 'अच्छी रोशनी में फ़ेस ऑथेंटिकेशन पूरा करें।'],
        ['शुल्क भरें', '₹75 भरें और अनुरोध संख्या सँभालकर रखें।'],
      ],
      note: 'साइन इन या चेहरे की पहचान न हो पाए तो आधार केंद्र जाएँ। मौजूदा शुल्क UIDAI की वेबसाइट पर देख लें।',
    },
    gu: {
      title: 'ઍપથી આધારમાં મોબાઇલ નંબર જોડો',
      summary: 'ઘેર બેઠાં, ચહેરાની ઓળખથી, ₹75માં.',
      steps: [
        ['સાઇન ઇન કરો', 'UIDAIની આધાર ઍપ ખોલીને સાઇન ઇન કરો.'],
        ['અપડેટ પસંદ કરો', 'સેવાઓમાં મોબાઇલ નંબર અપડેટ પસંદ કરો.'],
        ['નવા નંબરની ખાતરી કરો', 'નવો નંબર અને તેના પર આવેલો OTP નાખો.'],
        ['ચહેરાથી ઓળખ આપો', 'સારા અજવાળામાં ફેસ ઓથેન્ટિકેશન પૂરું કરો.'],
        ['ફી ભરો', '₹75 ભરો અને વિનંતી નંબર સાચવી રાખો.'],
      ],
      note: 'સાઇન ઇન કે ચહેરાની ઓળખ ન થાય તો આધાર કેન્દ્ર પર જાઓ. હાલની ફી UIDAIની વેબસાઇટ પર જોઈ લો.',
    },
  },
  {
    id: 'link-aadhaar-mobile-centre',
    websiteUrl: 'https://uidai.gov.in',
    en: {
      title: 'Link a mobile number to Aadhaar at a centre',
      summary: 'For ₹75. The old number is not needed.',
      steps: [
        [
          'Book a visit',
          'Find an Aadhaar centre on UIDAI’s website and book a time.',
        ],
        [
          'Fill in the form',
          'Write the Aadhaar number and the new mobile number on the update form.',
        ],
        [
          'Give biometrics',
          'The Aadhaar holder must attend in person to be verified.',
        ],
        ['Pay', 'Pay ₹75 and keep the slip with the request number.'],
      ],
      note: 'Allow up to 30 days. Check the current fee on UIDAI’s website.',
    },
    hi: {
      title: 'केंद्र पर आधार में मोबाइल नंबर जोड़ें',
      summary: '₹75 में। पुराने नंबर की ज़रूरत नहीं।',
      steps: [
        ['समय लें', 'UIDAI की वेबसाइट पर आधार केंद्र खोजकर समय बुक करें।'],
        ['फ़ॉर्म भरें', 'अपडेट फ़ॉर्म में आधार नंबर और नया मोबाइल नंबर लिखें।'],
        ['बायोमेट्रिक दें', 'सत्यापन के लिए आधार धारक को खुद जाना होगा।'],
        ['शुल्क भरें', '₹75 भरें और अनुरोध संख्या वाली पर्ची सँभालकर रखें।'],
      ],
      note: 'इसमें 30 दिन तक लग सकते हैं। मौजूदा शुल्क UIDAI की वेबसाइट पर देख लें।',
    },
    gu: {
      title: 'કેન્દ્ર પર આધારમાં મોબાઇલ નંબર જોડો',
      summary: '₹75માં. જૂના નંબરની જરૂર નથી.',
      steps: [
        ['સમય મેળવો', 'UIDAIની વેબસાઇટ પર આધાર કેન્દ્ર શોધીને સમય બુક કરો.'],
        ['ફોર્મ ભરો', 'અપડેટ ફોર્મમાં આધાર નંબર અને નવો મોબાઇલ નંબર લખો.'],
        ['બાયોમેટ્રિક આપો', 'ચકાસણી માટે આધાર ધારકે રૂબરૂ જવું પડશે.'],
        ['ફી ભરો', '₹75 ભરો અને વિનંતી નંબરવાળી પહોંચ સાચવી રાખો.'],
      ],
      note: '30 દિવસ સુધી લાગી શકે છે. હાલની ફી UIDAIની વેબસાઇટ પર જોઈ લો.',
    },
  },
];

export const GUIDE_ROWS = GUIDE_DEFINITIONS.flatMap(guide =>
  LANGUAGES.map((language): ContentInput => ({
    ...createTranslationKeys(guide.id, language),
    kind: 'guide',
    title: guide[language].title,
    summary: guide[language].summary,
    body: guide[language].note,
    asOfDate: guide.asOfDate,
    details: {
      steps: guide[language].steps.map(([title, text]) => ({ title, text })),
      websiteUrl: guide.websiteUrl,
    },
  })),
);
