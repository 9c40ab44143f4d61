import type { LicPlanDefinition } from './definition.js';

export const LIC_UNIT_LINKED_PLANS: LicPlanDefinition[] = [
  {
    planNumber: '867',
    uin: '512L347V01',
    planType: 'ulip',
    en: {
      title: 'New Pension Plus',
      summary:
        'A unit-linked pension plan. The policyholder bears the investment risk.',
      entryAge: '25–75 years',
      term: '10–42 years',
      minimumPremium: '₹30,000 a year, or ₹1 lakh once',
      features: [
        'Premiums, less charges, buy units in the chosen fund.',
        'At vesting the fund is used for an annuity, within the rules on lump-sum withdrawal.',
      ],
      audience:
        'A long-term retirement saver who accepts market ups and downs.',
      caution:
        'Unlike a traditional plan, its value can fall. Money is locked in for five years.',
    },
    hi: {
      title: 'न्यू पेंशन प्लस',
      summary: 'यूनिट-लिंक्ड पेंशन प्लान। निवेश का जोखिम पॉलिसीधारक का होता है।',
      entryAge: '25–75 वर्ष',
      term: '10–42 वर्ष',
      minimumPremium: '₹30,000 सालाना या ₹1 लाख एकमुश्त',
      features: [
        'शुल्क काटकर प्रीमियम से चुने गए फंड की यूनिटें खरीदी जाती हैं।',
        'अवधि पूरी होने पर, एकमुश्त निकासी के नियमों के भीतर, फंड से पेंशन खरीदी जाती है।',
      ],
      audience:
        'रिटायरमेंट के लिए लंबी बचत करने वाले, जिन्हें बाज़ार का उतार-चढ़ाव मंज़ूर है।',
      caution:
        'पारंपरिक प्लान के विपरीत इसका मूल्य घट सकता है। पैसा पाँच साल तक नहीं निकलता।',
    },
    gu: {
      title: 'ન્યૂ પેન્શન પ્લસ',
      summary: 'યુનિટ-લિંક્ડ પેન્શન પ્લાન. રોકાણનું જોખમ પોલિસીધારકનું હોય છે.',
      entryAge: '25–75 વર્ષ',
      term: '10–42 વર્ષ',
      minimumPremium: 'વાર્ષિક ₹30,000 અથવા એકસામટા ₹1 લાખ',
      features: [
        'ચાર્જ કાપ્યા પછી પ્રીમિયમમાંથી પસંદ કરેલા ફંડનાં યુનિટ ખરીદાય છે.',
        'મુદત પૂરી થતાં, એકસામટા ઉપાડના નિયમોની મર્યાદામાં, ફંડમાંથી પેન્શન ખરીદાય છે.',
      ],
      audience: 'નિવૃત્તિ માટે લાંબા ગાળાની બચત કરનારા, જેમને બજારની વધઘટ મંજૂર છે.',
      caution:
        'પરંપરાગત પ્લાનથી વિપરીત, આનું મૂલ્ય ઘટી શકે છે. પૈસા પાંચ વર્ષ સુધી ઉપાડી શકાતા નથી.',
    },
  },
  {
    planNumber: '873',
    uin: '512L354V01',
    planType: 'ulip',
    en: {
      title: 'Index Plus',
      summary:
        'Unit-linked life insurance with regular premiums. The policyholder bears the investment risk.',
      entryAge: '90 days–60 years',
      term: '10–25 years',
      minimumPremium: '₹30,000 a year',
      features: [
        'Life cover is a multiple of the yearly premium.',
        'The fund value is paid at maturity. Guaranteed additions are credited in set policy years.',
      ],
      audience:
        'A client who wants life cover with equity exposure for ten years or more.',
      caution:
        'Unlike a traditional plan, its value can fall. Charges apply, and money is locked in for five years.',
    },
    hi: {
      title: 'इंडेक्स प्लस',
      summary:
        'नियमित प्रीमियम वाला यूनिट-लिंक्ड जीवन बीमा। निवेश का जोखिम पॉलिसीधारक का होता है।',
      entryAge: '90 दिन–60 वर्ष',
      term: '10–25 वर्ष',
      minimumPremium: '₹30,000 सालाना',
      features: [
        'बीमा कवर सालाना प्रीमियम का तय गुना होता है।',
        'मैच्योरिटी पर फंड मूल्य मिलता है। तय वर्षों में गारंटीड एडिशन जुड़ते हैं।',
      ],
      audience: 'जो दस साल या अधिक के लिए बीमा के साथ इक्विटी में भागीदारी चाहते हैं।',
      caution:
        'पारंपरिक प्लान के विपरीत इसका मूल्य घट सकता है। शुल्क लगते हैं और पैसा पाँच साल तक नहीं निकलता।',
    },
    gu: {
      title: 'ઇન્ડેક્સ પ્લસ',
      summary:
        'નિયમિત પ્રીમિયમવાળો યુનિટ-લિંક્ડ જીવન વીમો. રોકાણનું જોખમ પોલિસીધારકનું હોય છે.',
      entryAge: '90 દિવસ–60 વર્ષ',
      term: '10–25 વર્ષ',
      minimumPremium: 'વાર્ષિક ₹30,000',
      features: [
        'વીમા કવર વાર્ષિક પ્રીમિયમના નક્કી ગુણાંક જેટલું હોય છે.',
        'પાકતી મુદતે ફંડનું મૂલ્ય મળે છે. નક્કી પોલિસી વર્ષોમાં ગેરંટીડ એડિશન ઉમેરાય છે.',
      ],
      audience: 'જેમને દસ કે વધુ વર્ષ માટે વીમા સાથે ઇક્વિટીમાં ભાગીદારી જોઈએ છે.',
      caution:
        'પરંપરાગત પ્લાનથી વિપરીત, આનું મૂલ્ય ઘટી શકે છે. ચાર્જ લાગે છે અને પૈસા પાંચ વર્ષ સુધી ઉપાડી શકાતા નથી.',
    },
  },
  {
    planNumber: '749',
    uin: '512L317V02',
    planType: 'ulip',
    en: {
      title: 'Nivesh Plus',
      summary:
        'Unit-linked life insurance for one premium. The policyholder bears the investment risk.',
      entryAge: '90 days–70 years',
      term: '10–25 years',
      minimumPremium: '₹1.25 lakh, once',
      features: [
        'Life cover is 1.25 or 10 times the premium. The higher option is open up to age 35.',
        'The fund value is paid at maturity.',
      ],
      audience:
        'A client with a lump sum that they will not need for many years.',
      caution:
        'Unlike a traditional plan, its value can fall. Money is locked in for five years, and the cover option affects tax.',
    },
    hi: {
      title: 'निवेश प्लस',
      summary:
        'सिंगल प्रीमियम यूनिट-लिंक्ड जीवन बीमा। निवेश का जोखिम पॉलिसीधारक का होता है।',
      entryAge: '90 दिन–70 वर्ष',
      term: '10–25 वर्ष',
      minimumPremium: '₹1.25 लाख, एक बार',
      features: [
        'बीमा कवर प्रीमियम का 1.25 या 10 गुना होता है। 10 गुना विकल्प 35 की उम्र तक मिलता है।',
        'मैच्योरिटी पर फंड मूल्य मिलता है।',
      ],
      audience: 'जिनके पास ऐसी एकमुश्त रकम है जिसकी कई साल ज़रूरत नहीं पड़ेगी।',
      caution:
        'पारंपरिक प्लान के विपरीत इसका मूल्य घट सकता है। पैसा पाँच साल तक नहीं निकलता, और कवर के विकल्प का असर टैक्स पर पड़ता है।',
    },
    gu: {
      title: 'નિવેશ પ્લસ',
      summary:
        'સિંગલ પ્રીમિયમવાળો યુનિટ-લિંક્ડ જીવન વીમો. રોકાણનું જોખમ પોલિસીધારકનું હોય છે.',
      entryAge: '90 દિવસ–70 વર્ષ',
      term: '10–25 વર્ષ',
      minimumPremium: '₹1.25 લાખ, એક વાર',
      features: [
        'વીમા કવર પ્રીમિયમના 1.25 કે 10 ગણું હોય છે. મોટો વિકલ્પ 35 વર્ષની ઉંમર સુધી મળે છે.',
        'પાકતી મુદતે ફંડનું મૂલ્ય મળે છે.',
      ],
      audience: 'જેમની પાસે એવી એકસામટી રકમ છે, જેની ઘણાં વર્ષ સુધી જરૂર નહીં પડે.',
      caution:
        'પરંપરાગત પ્લાનથી વિપરીત, આનું મૂલ્ય ઘટી શકે છે. પૈસા પાંચ વર્ષ સુધી ઉપાડી શકાતા નથી, અને કવરના વિકલ્પની અસર ટેક્સ પર પડે છે.',
    },
  },
];
