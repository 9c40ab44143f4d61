import { type Language, LANGUAGES } from '../../../src/schemas/common.js';
import type { PrintableForm } from './definition.js';

interface ChecklistText {
  title: string;
  summary: string;
  documents: string[];
  checks: string[];
  note: string;
}

const SHARED_TEXT = {
  en: {
    detailsHeading: 'Details',
    fields: [
      'Client’s name',
      'Mobile number',
      'Insurer',
      'Policy or proposal number',
    ],
    documentsHeading: 'Papers usually needed',
    checksHeading: 'Before you submit',
    recordHeading: 'Record',
    recordFields: ['Submitted on', 'Acknowledgement number'],
    notesHeading: 'Notes',
  },
  hi: {
    detailsHeading: 'विवरण',
    fields: [
      'ग्राहक का नाम',
      'मोबाइल नंबर',
      'बीमा कंपनी',
      'पॉलिसी या प्रस्ताव संख्या',
    ],
    documentsHeading: 'आम तौर पर लगने वाले कागज़',
    checksHeading: 'जमा करने से पहले',
    recordHeading: 'रिकॉर्ड',
    recordFields: ['जमा करने की तारीख', 'पावती संख्या'],
    notesHeading: 'टिप्पणी',
  },
  gu: {
    detailsHeading: 'વિગતો',
    fields: ['ગ્રાહકનું નામ', 'મોબાઇલ નંબર', 'વીમા કંપની', 'પોલિસી કે પ્રપોઝલ નંબર'],
    documentsHeading: 'સામાન્ય રીતે જોઈતા કાગળો',
    checksHeading: 'જમા કરાવતાં પહેલાં',
    recordHeading: 'રેકોર્ડ',
    recordFields: ['જમા કરાવ્યાની તારીખ', 'પહોંચ નંબર'],
    notesHeading: 'નોંધ',
  },
};

const CHECKLIST_TEXTS: Record<string, Record<Language, ChecklistText>> = {
  'form-death-claim': {
    en: {
      title: 'Death claim checklist',
      summary: 'What a family needs to collect for a life insurance claim.',
      documents: [
        'The insurer’s claim form, signed by the claimant',
        'Death certificate from the local authority',
        'Original policy document',
        'Claimant’s identity and address proof, and PAN',
        'Cancelled cheque or passbook in the claimant’s name',
        'After an illness: hospital and treatment records',
        'After an accident: police report and post-mortem report',
        'Without a nominee: proof of title, such as a succession certificate',
      ],
      checks: [
        'The insurer has been told in writing',
        'Names and dates agree on every paper',
        'Other policies and accident riders have been checked',
        'Copies of everything have been kept',
      ],
      note: 'The insurer has 15 days to decide a claim, or 45 if it investigates. It may ask for other papers.',
    },
    hi: {
      title: 'डेथ क्लेम चेकलिस्ट',
      summary: 'जीवन बीमा के क्लेम के लिए परिवार को क्या-क्या जुटाना है।',
      documents: [
        'दावेदार के हस्ताक्षर वाला कंपनी का क्लेम फ़ॉर्म',
        'स्थानीय निकाय का मृत्यु प्रमाणपत्र',
        'मूल पॉलिसी बॉन्ड',
        'दावेदार की पहचान और पते का प्रमाण, और पैन',
        'दावेदार के नाम का कैंसल चेक या पासबुक',
        'बीमारी से मृत्यु पर: अस्पताल और इलाज के कागज़',
        'दुर्घटना से मृत्यु पर: पुलिस और पोस्टमार्टम रिपोर्ट',
        'नॉमिनी न होने पर: उत्तराधिकार का प्रमाण',
      ],
      checks: [
        'कंपनी को लिखित सूचना दे दी है',
        'हर कागज़ पर नाम और तारीखें एक जैसी हैं',
        'दूसरी पॉलिसियाँ और दुर्घटना राइडर देख लिए हैं',
        'सभी कागज़ों की कॉपी रख ली है',
      ],
      note: 'कंपनी को 15 दिन में, और जाँच होने पर 45 दिन में फ़ैसला करना होता है। वह और कागज़ भी माँग सकती है।',
    },
    gu: {
      title: 'ડેથ ક્લેમનું ચેકલિસ્ટ',
      summary: 'જીવન વીમાના ક્લેમ માટે પરિવારે શું શું ભેગું કરવું.',
      documents: [
        'દાવેદારની સહીવાળું કંપનીનું ક્લેમ ફોર્મ',
        'સ્થાનિક સંસ્થાનો મરણનો દાખલો',
        'અસલ પોલિસી બોન્ડ',
        'દાવેદારની ઓળખ અને સરનામાનો પુરાવો, અને પાન કાર્ડ',
        'દાવેદારના નામનો કેન્સલ ચેક કે પાસબુક',
        'બીમારીથી મૃત્યુ હોય તો: હોસ્પિટલ અને સારવારના કાગળો',
        'અકસ્માતથી મૃત્યુ હોય તો: પોલીસ અને પોસ્ટમોર્ટમ રિપોર્ટ',
        'નોમિની ન હોય તો: વારસાઈનો પુરાવો',
      ],
      checks: [
        'કંપનીને લેખિત જાણ કરી છે',
        'દરેક કાગળમાં નામ અને તારીખો સરખાં છે',
        'બીજી પોલિસીઓ અને અકસ્માત રાઇડર તપાસી લીધાં છે',
        'બધા કાગળોની નકલ રાખી છે',
      ],
      note: 'કંપનીએ 15 દિવસમાં, અને તપાસ હોય તો 45 દિવસમાં નિર્ણય કરવાનો હોય છે. તે બીજા કાગળો પણ માગી શકે.',
    },
  },
  'form-maturity-claim': {
    en: {
      title: 'Maturity claim checklist',
      summary:
        'Get the papers in early, so that the money arrives on the due date.',
      documents: [
        'The insurer’s discharge form, signed and witnessed',
        'Original policy document',
        'Identity and address proof, and PAN',
        'Bank mandate, with a cancelled cheque or passbook',
        'If the name has changed: proof of the change',
        'If the policy is lost: the insurer’s indemnity form',
      ],
      checks: [
        'All premiums have been paid',
        'Any policy loan and its interest are known',
        'An assigned policy has been reassigned',
        'The bank account is active and in the policyholder’s name',
        'The client knows whether tax will be deducted',
      ],
      note: 'A maturity claim is payable on its due date. Start a month or two before.',
    },
    hi: {
      title: 'मैच्योरिटी क्लेम चेकलिस्ट',
      summary: 'कागज़ पहले जमा करें, ताकि पैसा तय तारीख पर मिले।',
      documents: [
        'हस्ताक्षर और गवाही वाला कंपनी का डिस्चार्ज फ़ॉर्म',
        'मूल पॉलिसी बॉन्ड',
        'पहचान और पते का प्रमाण, और पैन',
        'बैंक मैंडेट, कैंसल चेक या पासबुक के साथ',
        'नाम बदला हो तो: उसका प्रमाण',
        'पॉलिसी खो गई हो तो: कंपनी का इंडेम्निटी फ़ॉर्म',
      ],
      checks: [
        'सभी प्रीमियम भरे जा चुके हैं',
        'पॉलिसी लोन और ब्याज की जानकारी है',
        'असाइन की गई पॉलिसी वापस अपने नाम हो गई है',
        'बैंक खाता चालू है और पॉलिसीधारक के नाम है',
        'ग्राहक को पता है कि टैक्स कटेगा या नहीं',
      ],
      note: 'मैच्योरिटी राशि तय तारीख पर देय होती है। तैयारी एक-दो महीने पहले शुरू करें।',
    },
    gu: {
      title: 'પાકતી પોલિસીના ક્લેમનું ચેકલિસ્ટ',
      summary: 'કાગળો વહેલા આપો, જેથી રકમ પાકતી તારીખે જ મળે.',
      documents: [
        'સહી અને સાક્ષીવાળું કંપનીનું ડિસ્ચાર્જ ફોર્મ',
        'અસલ પોલિસી બોન્ડ',
        'ઓળખ અને સરનામાનો પુરાવો, અને પાન કાર્ડ',
        'બેંક મેન્ડેટ, કેન્સલ ચેક કે પાસબુક સાથે',
        'નામ બદલાયું હોય તો: તેનો પુરાવો',
        'પોલિસી ખોવાઈ હોય તો: કંપનીનું ઇન્ડેમ્નિટી ફોર્મ',
      ],
      checks: [
        'બધાં પ્રીમિયમ ભરાઈ ગયાં છે',
        'પોલિસી લોન અને વ્યાજની જાણ છે',
        'એસાઇન કરેલી પોલિસી પાછી પોતાના નામે થઈ છે',
        'બેંક ખાતું ચાલુ છે અને પોલિસીધારકના નામે છે',
        'ટેક્સ કપાશે કે નહીં તેની ગ્રાહકને જાણ છે',
      ],
      note: 'પાકતી રકમ નિયત તારીખે ચૂકવવાપાત્ર છે. તૈયારી એક-બે મહિના પહેલાં શરૂ કરો.',
    },
  },
  'form-revival': {
    en: {
      title: 'Policy revival checklist',
      summary: 'The steps to bring a lapsed policy back into force.',
      documents: [
        'The insurer’s revival quotation, still valid',
        'Revival request or declaration of good health',
        'Medical reports, if the insurer asks for them',
        'Identity and address proof',
        'Payment of the arrears with interest',
      ],
      checks: [
        'The date of the first unpaid premium is known',
        'The policy is within its revival period',
        'Every illness since the policy began is declared',
        'The branch was asked about any late-fee concession',
        'Nominee and bank details are up to date',
        'A reminder or auto-debit is set for the next premium',
      ],
      note: 'Cover resumes only when the insurer confirms the revival in writing. Payment alone is not enough.',
    },
    hi: {
      title: 'पॉलिसी रिवाइवल चेकलिस्ट',
      summary: 'बंद पॉलिसी को फिर चालू कराने के चरण।',
      documents: [
        'कंपनी का वैध रिवाइवल कोटेशन',
        'रिवाइवल का आवेदन या अच्छे स्वास्थ्य की घोषणा',
        'मेडिकल रिपोर्ट, अगर कंपनी माँगे',
        'पहचान और पते का प्रमाण',
        'ब्याज सहित बकाया प्रीमियम का भुगतान',
      ],
      checks: [
        'पहले बकाया प्रीमियम की तारीख पता है',
        'पॉलिसी रिवाइवल की अवधि के भीतर है',
        'पॉलिसी लेने के बाद की हर बीमारी बताई गई है',
        'विलंब शुल्क में छूट के बारे में शाखा से पूछ लिया है',
        'नॉमिनी और बैंक की जानकारी सही है',
        'अगले प्रीमियम का रिमाइंडर या ऑटो-डेबिट लगा दिया है',
      ],
      note: 'बीमा तभी फिर चालू होता है जब कंपनी लिखित पुष्टि करे। केवल भुगतान काफ़ी नहीं है।',
    },
    gu: {
      title: 'પોલિસી રિવાઇવલનું ચેકલિસ્ટ',
      summary: 'બંધ પડેલી પોલિસી ફરી ચાલુ કરાવવાનાં પગલાં.',
      documents: [
        'કંપનીનું માન્ય રિવાઇવલ ક્વોટેશન',
        'રિવાઇવલની અરજી કે સારા આરોગ્યનું એકરારનામું',
        'મેડિકલ રિપોર્ટ, જો કંપની માગે તો',
        'ઓળખ અને સરનામાનો પુરાવો',
        'વ્યાજ સાથે બાકી પ્રીમિયમની ચુકવણી',
      ],
      checks: [
        'પહેલા બાકી પ્રીમિયમની તારીખ ખબર છે',
        'પોલિસી રિવાઇવલની મુદતમાં છે',
        'પોલિસી લીધા પછીની દરેક બીમારી જણાવી છે',
        'લેટ ફીમાં રાહત વિશે શાખામાં પૂછી લીધું છે',
        'નોમિની અને બેંકની વિગતો સાચી છે',
        'આવતા પ્રીમિયમનું રિમાઇન્ડર કે ઑટો-ડેબિટ ગોઠવ્યું છે',
      ],
      note: 'કંપની લેખિત ખાતરી આપે ત્યારે જ વીમો ફરી ચાલુ થાય છે. ફક્ત ચુકવણી પૂરતી નથી.',
    },
  },
  'form-kyc': {
    en: {
      title: 'KYC checklist',
      summary: 'Identity, address, age and income papers for a new proposal.',
      documents: [
        'A recent photograph',
        'PAN, or the declaration that the insurer accepts instead',
        'Identity proof: masked Aadhaar, passport, voter card or driving licence',
        'Proof of the present address',
        'Proof of the date of birth',
        'Income proof: salary slips, tax returns or bank statements',
        'Cancelled cheque or passbook',
        'Central KYC number, if the client has one',
      ],
      checks: [
        'The originals were seen and the copies are self-attested',
        'Name and date of birth agree on every paper',
        'The mobile number and e-mail are the client’s own',
        'The first eight digits of Aadhaar are hidden on copies',
      ],
      note: 'Use the papers only for this proposal, and delete photographs of them from your phone afterwards.',
    },
    hi: {
      title: 'केवाईसी चेकलिस्ट',
      summary: 'नए प्रस्ताव के लिए पहचान, पते, आयु और आय के कागज़।',
      documents: [
        'हाल की फ़ोटो',
        'पैन, या उसकी जगह कंपनी द्वारा मान्य घोषणा',
        'पहचान: मास्क्ड आधार, पासपोर्ट, वोटर कार्ड या ड्राइविंग लाइसेंस',
        'मौजूदा पते का प्रमाण',
        'जन्मतिथि का प्रमाण',
        'आय का प्रमाण: वेतन पर्ची, आयकर रिटर्न या बैंक स्टेटमेंट',
        'कैंसल चेक या पासबुक',
        'सेंट्रल केवाईसी नंबर, अगर हो',
      ],
      checks: [
        'मूल कागज़ देख लिए हैं और कॉपियों पर ग्राहक के हस्ताक्षर हैं',
        'हर कागज़ पर नाम और जन्मतिथि एक जैसी है',
        'मोबाइल नंबर और ई-मेल ग्राहक के अपने हैं',
        'कॉपी पर आधार के पहले आठ अंक छिपे हैं',
      ],
      note: 'कागज़ केवल इसी प्रस्ताव में इस्तेमाल करें और बाद में उनकी फ़ोटो अपने फ़ोन से हटा दें।',
    },
    gu: {
      title: 'કેવાયસી ચેકલિસ્ટ',
      summary: 'નવી પ્રપોઝલ માટે ઓળખ, સરનામું, ઉંમર અને આવકના કાગળો.',
      documents: [
        'તાજેતરનો ફોટો',
        'પાન કાર્ડ, અથવા તેના બદલે કંપનીને માન્ય એકરારનામું',
        'ઓળખ: માસ્ક કરેલું આધાર, પાસપોર્ટ, ચૂંટણી કાર્ડ કે ડ્રાઇવિંગ લાઇસન્સ',
        'હાલના સરનામાનો પુરાવો',
        'જન્મતારીખનો પુરાવો',
        'આવકનો પુરાવો: પગાર સ્લિપ, આવકવેરા રિટર્ન કે બેંક સ્ટેટમેન્ટ',
        'કેન્સલ ચેક કે પાસબુક',
        'સેન્ટ્રલ કેવાયસી નંબર, જો હોય તો',
      ],
      checks: [
        'અસલ કાગળો જોયા છે અને નકલો પર ગ્રાહકની સહી છે',
        'દરેક કાગળમાં નામ અને જન્મતારીખ સરખાં છે',
        'મોબાઇલ નંબર અને ઈ-મેલ ગ્રાહકના પોતાના છે',
        'નકલમાં આધારના પહેલા આઠ આંકડા ઢાંકેલા છે',
      ],
      note: 'કાગળો ફક્ત આ પ્રપોઝલ માટે વાપરો અને પછી તેના ફોટા તમારા ફોનમાંથી કાઢી નાખો.',
    },
  },
};

export const CHECKLISTS = Object.entries(CHECKLIST_TEXTS).flatMap(
  ([itemId, texts]) =>
    LANGUAGES.map((language): PrintableForm => {
      const { documents, checks, ...text } = texts[language];
      const sharedText = SHARED_TEXT[language];
      return {
        itemId,
        language,
        ...text,
        sections: [
          { heading: sharedText.detailsHeading, fields: sharedText.fields },
          { heading: sharedText.documentsHeading, checklist: documents },
          { heading: sharedText.checksHeading, checklist: checks },
          {
            heading: sharedText.recordHeading,
            fields: sharedText.recordFields,
          },
          { heading: sharedText.notesHeading, isRuledToPageEnd: true },
        ],
      };
    }),
);
