import type { GenericPlanDefinition } from './definition.js';

export const GENERIC_LIFE_PLANS: GenericPlanDefinition[] = [
  {
    id: 'term-plan',
    planType: 'term',
    en: {
      title: 'Term insurance',
      summary:
        'The most life cover for the premium, to replace an earner’s income.',
      features: [
        'The nominee receives the sum assured on death during the term, as a lump sum or an income.',
        'Riders can add accident, disability or critical illness cover.',
      ],
      audience:
        'Anyone whose family depends on their income, or who has a loan.',
      caution:
        'A plain term plan pays nothing on survival. The return-of-premium version costs more and refunds without interest.',
    },
    hi: {
      title: 'टर्म बीमा',
      summary: 'कम प्रीमियम में सबसे बड़ा जीवन बीमा, ताकि परिवार की आय बनी रहे।',
      features: [
        'अवधि के दौरान मृत्यु होने पर नॉमिनी को बीमा राशि एकमुश्त या आय के रूप में मिलती है।',
        'राइडर से दुर्घटना, विकलांगता या गंभीर बीमारी का कवर जुड़ सकता है।',
      ],
      audience: 'हर वह व्यक्ति जिसकी आय पर परिवार निर्भर है या जिस पर कर्ज़ है।',
      caution:
        'साधारण टर्म प्लान में अवधि पूरी होने पर कुछ नहीं मिलता। प्रीमियम वापसी वाला विकल्प महँगा है और उसमें ब्याज नहीं मिलता।',
    },
    gu: {
      title: 'ટર્મ વીમો',
      summary:
        'પ્રીમિયમના પ્રમાણમાં સૌથી મોટો જીવન વીમો, જેથી પરિવારની આવક ટકી રહે.',
      features: [
        'મુદત દરમિયાન મૃત્યુ થાય તો નોમિનીને વીમા રકમ એકસામટી કે આવક રૂપે મળે છે.',
        'રાઇડરથી અકસ્માત, વિકલાંગતા કે ગંભીર બીમારીનું કવર ઉમેરી શકાય છે.',
      ],
      audience: 'એવી દરેક વ્યક્તિ, જેની આવક પર પરિવાર નિર્ભર છે અથવા જેના પર લોન છે.',
      caution:
        'સાદા ટર્મ પ્લાનમાં મુદત પૂરી થતાં કંઈ મળતું નથી. પ્રીમિયમ પરત આપતો વિકલ્પ મોંઘો છે અને તેમાં વ્યાજ મળતું નથી.',
    },
  },
  {
    id: 'guaranteed-income-plan',
    planType: 'endowment',
    en: {
      title: 'Guaranteed income plan',
      summary:
        'Life cover with payouts that are fixed when you buy. Conditions apply.',
      features: [
        'Premiums are paid for a limited period, often followed by a gap before income starts.',
        'The plan is non-participating: benefits are written in the policy and there is no bonus.',
      ],
      audience: 'A saver who values certainty more than growth.',
      caution:
        'The guarantee needs every premium to be paid. Income as a percentage of premium is not the yearly return.',
    },
    hi: {
      title: 'गारंटीड इनकम प्लान',
      summary: 'जीवन बीमा के साथ खरीदते समय ही तय भुगतान। शर्तें लागू।',
      features: [
        'प्रीमियम सीमित समय तक भरना होता है; आय अक्सर कुछ अंतराल के बाद शुरू होती है।',
        'यह नॉन-पार्टिसिपेटिंग प्लान है: लाभ पॉलिसी में लिखे होते हैं, बोनस नहीं मिलता।',
      ],
      audience: 'जिनके लिए बढ़त से ज़्यादा निश्चितता मायने रखती है।',
      caution:
        'गारंटी के लिए सभी प्रीमियम भरना ज़रूरी है। प्रीमियम के प्रतिशत में बताई गई आय सालाना रिटर्न नहीं है।',
    },
    gu: {
      title: 'ગેરંટીડ ઇન્કમ પ્લાન',
      summary: 'જીવન વીમા સાથે, ખરીદતી વખતે જ નક્કી થતી ચુકવણી. શરતો લાગુ.',
      features: [
        'પ્રીમિયમ મર્યાદિત સમય સુધી ભરવાનું હોય છે; આવક મોટે ભાગે થોડા ગાળા પછી શરૂ થાય છે.',
        'આ નોન-પાર્ટિસિપેટિંગ પ્લાન છે: લાભ પોલિસીમાં લખેલા હોય છે અને બોનસ મળતું નથી.',
      ],
      audience: 'જેમને માટે વૃદ્ધિ કરતાં નિશ્ચિતતા વધુ મહત્ત્વની છે.',
      caution:
        'ગેરંટી માટે બધાં પ્રીમિયમ ભરવાં જરૂરી છે. પ્રીમિયમના ટકામાં બતાવેલી આવક એ વાર્ષિક વળતર નથી.',
    },
  },
  {
    id: 'participating-plan',
    planType: 'endowment',
    en: {
      title: 'Savings plan with bonuses',
      summary:
        'Life cover and long-term saving that shares in the insurer’s surplus.',
      features: [
        'The maturity amount has a guaranteed part and a bonus part.',
        'Bonuses are added to the policy or, in some plans, paid in cash.',
      ],
      audience: 'A long-term saver who does not want to follow markets.',
      caution:
        'Future bonuses are not guaranteed. The 4% and 8% in the illustration are assumptions, not promises.',
    },
    hi: {
      title: 'बोनस वाला बचत प्लान',
      summary: 'जीवन बीमा और लंबी बचत, कंपनी के अधिशेष में हिस्सेदारी के साथ।',
      features: [
        'मैच्योरिटी राशि में एक हिस्सा गारंटीड होता है और एक बोनस का।',
        'बोनस पॉलिसी में जुड़ता है या कुछ प्लान में नकद मिलता है।',
      ],
      audience: 'लंबी बचत करने वाले, जो बाज़ार पर नज़र नहीं रखना चाहते।',
      caution:
        'भविष्य के बोनस की गारंटी नहीं है। बेनिफ़िट इलस्ट्रेशन के 4% और 8% अनुमान हैं, वादा नहीं।',
    },
    gu: {
      title: 'બોનસવાળો બચત પ્લાન',
      summary: 'જીવન વીમો અને લાંબા ગાળાની બચત, કંપનીની પુરાંતમાં ભાગ સાથે.',
      features: [
        'પાકતી રકમમાં એક ભાગ ગેરંટીડ હોય છે અને એક ભાગ બોનસનો.',
        'બોનસ પોલિસીમાં ઉમેરાય છે અથવા કેટલાક પ્લાનમાં રોકડમાં મળે છે.',
      ],
      audience: 'લાંબા ગાળાની બચત કરનારા, જેમને બજાર પર નજર રાખવી નથી.',
      caution:
        'ભવિષ્યનાં બોનસની ગેરંટી નથી. બેનિફિટ ઇલસ્ટ્રેશનના 4% અને 8% ધારણા છે, વચન નથી.',
    },
  },
  {
    id: 'unit-linked-plan',
    planType: 'ulip',
    en: {
      title: 'Unit-linked insurance (ULIP)',
      summary:
        'Life cover with a market-linked fund. The policyholder bears the investment risk.',
      features: [
        'Premiums, less charges, buy units in equity, debt or balanced funds.',
        'The policyholder can switch funds, and withdraw part after the five-year lock-in.',
      ],
      audience:
        'A client who already has enough term cover and can stay for ten years or more.',
      caution:
        'It differs from a traditional plan: the value can fall. Go through every charge in the illustration.',
    },
    hi: {
      title: 'यूनिट-लिंक्ड बीमा (यूलिप)',
      summary:
        'बाज़ार से जुड़े फंड के साथ जीवन बीमा। निवेश का जोखिम पॉलिसीधारक का होता है।',
      features: [
        'शुल्क काटकर प्रीमियम से इक्विटी, डेट या संतुलित फंड की यूनिटें खरीदी जाती हैं।',
        'फंड बदले जा सकते हैं और पाँच साल के लॉक-इन के बाद आंशिक निकासी हो सकती है।',
      ],
      audience: 'जिनके पास पर्याप्त टर्म बीमा है और जो दस साल या अधिक टिक सकते हैं।',
      caution:
        'यह पारंपरिक प्लान से अलग है: मूल्य घट सकता है। बेनिफ़िट इलस्ट्रेशन का हर शुल्क समझाएँ।',
    },
    gu: {
      title: 'યુનિટ-લિંક્ડ વીમો (યુલિપ)',
      summary:
        'બજાર સાથે જોડાયેલા ફંડવાળો જીવન વીમો. રોકાણનું જોખમ પોલિસીધારકનું હોય છે.',
      features: [
        'ચાર્જ કાપ્યા પછી પ્રીમિયમમાંથી ઇક્વિટી, ડેટ કે બેલેન્સ્ડ ફંડનાં યુનિટ ખરીદાય છે.',
        'ફંડ બદલી શકાય છે, અને પાંચ વર્ષના લોક-ઇન પછી આંશિક ઉપાડ કરી શકાય છે.',
      ],
      audience: 'જેમની પાસે પૂરતો ટર્મ વીમો છે અને જેઓ દસ કે વધુ વર્ષ ટકી શકે છે.',
      caution:
        'આ પરંપરાગત પ્લાનથી અલગ છે: મૂલ્ય ઘટી શકે છે. બેનિફિટ ઇલસ્ટ્રેશનનો દરેક ચાર્જ સમજાવો.',
    },
  },
  {
    id: 'child-plan',
    planType: 'child',
    en: {
      title: 'Child education plan',
      summary:
        'Saves for a child’s future, and can continue if the parent is not there.',
      features: [
        'Payouts are timed for college or marriage.',
        'With a premium waiver, the insurer funds the remaining premiums after the parent’s death.',
      ],
      audience: 'Parents of a young child with a goal ten or more years away.',
      caution:
        'Check whose life is insured and whether the waiver is built in. Size the plan on future fees, not today’s.',
    },
    hi: {
      title: 'बच्चों की शिक्षा का प्लान',
      summary: 'बच्चे के भविष्य की बचत, जो अभिभावक के न रहने पर भी चल सकती है।',
      features: [
        'भुगतान कॉलेज या शादी के समय के हिसाब से तय होते हैं।',
        'प्रीमियम वेवर होने पर अभिभावक की मृत्यु के बाद बाकी प्रीमियम कंपनी भरती है।',
      ],
      audience: 'छोटे बच्चों के माता-पिता, जिनका लक्ष्य दस साल या अधिक दूर है।',
      caution:
        'देखें कि बीमा किसका है और वेवर शामिल है या नहीं। रकम आज की नहीं, भविष्य की फ़ीस से तय करें।',
    },
    gu: {
      title: 'બાળકના શિક્ષણનો પ્લાન',
      summary: 'બાળકના ભવિષ્ય માટે બચત, જે વાલી ન રહે તો પણ ચાલુ રહી શકે છે.',
      features: [
        'ચુકવણી કોલેજ કે લગ્નના સમય પ્રમાણે ગોઠવાય છે.',
        'પ્રીમિયમ વેવર હોય તો વાલીના મૃત્યુ પછી બાકીનાં પ્રીમિયમ કંપની ભરે છે.',
      ],
      audience: 'નાનાં બાળકોનાં માતા-પિતા, જેમનું લક્ષ્ય દસ કે વધુ વર્ષ દૂર છે.',
      caution:
        'વીમો કોનો છે અને વેવર સામેલ છે કે નહીં તે જુઓ. રકમ આજની નહીં, ભવિષ્યની ફી પ્રમાણે નક્કી કરો.',
    },
  },
  {
    id: 'annuity-plan',
    planType: 'pension',
    en: {
      title: 'Annuity (pension) plan',
      summary: 'A regular income for as long as you live.',
      features: [
        'An immediate annuity starts at once; a deferred one starts on a chosen date.',
        'Options can continue the income to a spouse or return the price to a nominee.',
      ],
      audience: 'Someone at or near retirement with no other assured income.',
      caution:
        'The decision is largely permanent and the income is taxable. Keep emergency money outside the annuity.',
    },
    hi: {
      title: 'एन्युटी (पेंशन) प्लान',
      summary: 'जब तक जीवन, तब तक नियमित आय।',
      features: [
        'तत्काल एन्युटी तुरंत शुरू होती है और स्थगित एन्युटी चुनी हुई तारीख से।',
        'जीवनसाथी को पेंशन या नॉमिनी को मूलधन वापसी के विकल्प मिलते हैं।',
      ],
      audience: 'रिटायर हो चुके या होने वाले लोग, जिनकी कोई और पक्की आय नहीं है।',
      caution:
        'यह फ़ैसला लगभग स्थायी है और आय पर टैक्स लगता है। आपात खर्च का पैसा अलग रखें।',
    },
    gu: {
      title: 'એન્યુઇટી (પેન્શન) પ્લાન',
      summary: 'જીવો ત્યાં સુધી નિયમિત આવક.',
      features: [
        'તાત્કાલિક એન્યુઇટી તરત શરૂ થાય છે અને મુલતવી એન્યુઇટી પસંદ કરેલી તારીખથી.',
        'જીવનસાથીને આવક ચાલુ રહે કે નોમિનીને મૂળ રકમ પરત મળે તેવા વિકલ્પો હોય છે.',
      ],
      audience: 'નિવૃત્ત થયેલા કે થનારા લોકો, જેમને બીજી કોઈ ખાતરીની આવક નથી.',
      caution:
        'આ નિર્ણય લગભગ કાયમી છે અને આવક પર ટેક્સ લાગે છે. અણધાર્યા ખર્ચના પૈસા અલગ રાખો.',
    },
  },
];
