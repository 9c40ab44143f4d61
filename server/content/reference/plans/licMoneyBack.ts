import type { LicPlanDefinition } from './definition.js';

export const LIC_MONEY_BACK_PLANS: LicPlanDefinition[] = [
  {
    planNumber: '745',
    uin: '512N312V03',
    planType: 'whole-life',
    en: {
      title: 'Jeevan Umang',
      summary: 'A yearly income after premiums end, with cover to age 100.',
      entryAge: '30 days–55 years',
      term: 'To age 100',
      minimumSumAssured: '₹2 lakh',
      features: [
        'Premiums are paid for 15, 20, 25 or 30 years.',
        'A survival benefit is then paid every year, and a lump sum on death or at maturity.',
      ],
      audience:
        'Someone who wants a second income in later life and an amount for their heirs.',
      caution:
        'The yearly benefit is a share of the sum assured, not interest on premiums. Bonuses are not guaranteed.',
    },
    hi: {
      title: 'जीवन उमंग',
      summary: 'प्रीमियम पूरे होने के बाद सालाना आय और 100 वर्ष की आयु तक बीमा।',
      entryAge: '30 दिन–55 वर्ष',
      term: '100 वर्ष की आयु तक',
      minimumSumAssured: '₹2 लाख',
      features: [
        'प्रीमियम 15, 20, 25 या 30 वर्ष भरना होता है।',
        'उसके बाद हर साल रकम मिलती है, और मृत्यु या मैच्योरिटी पर एकमुश्त राशि।',
      ],
      audience: 'जो बढ़ती उम्र में दूसरी आय और वारिसों के लिए रकम चाहते हैं।',
      caution:
        'सालाना रकम बीमा राशि का हिस्सा है, प्रीमियम पर ब्याज नहीं। बोनस की गारंटी नहीं है।',
    },
    gu: {
      title: 'જીવન ઉમંગ',
      summary: 'પ્રીમિયમ પૂરાં થયા પછી વાર્ષિક આવક, અને 100 વર્ષની ઉંમર સુધી વીમો.',
      entryAge: '30 દિવસ–55 વર્ષ',
      term: '100 વર્ષની ઉંમર સુધી',
      minimumSumAssured: '₹2 લાખ',
      features: [
        'પ્રીમિયમ 15, 20, 25 કે 30 વર્ષ ભરવાનું હોય છે.',
        'તે પછી દર વર્ષે રકમ મળે છે, અને મૃત્યુ વખતે કે પાકતી મુદતે એકસામટી રકમ.',
      ],
      audience: 'જેમને પાછલી ઉંમરે બીજી આવક અને વારસદારો માટે રકમ જોઈએ છે.',
      caution:
        'વાર્ષિક રકમ વીમા રકમનો ભાગ છે, પ્રીમિયમ પરનું વ્યાજ નથી. બોનસની ગેરંટી નથી.',
    },
  },
  {
    planNumber: '771',
    uin: '512N363V02',
    planType: 'whole-life',
    en: {
      title: 'Jeevan Utsav',
      summary: 'Pay for a few years for lifelong cover and a yearly income.',
      entryAge: '30 days–65 years',
      term: 'Whole life',
      minimumSumAssured: '₹5 lakh',
      features: [
        'Premiums are paid for 5 to 16 years.',
        'After a waiting period, the income can be taken every year or left to accumulate.',
      ],
      audience:
        'A client in their peak earning years who wants a predictable income later.',
      caution:
        'There is no maturity payment, and a fixed income buys less each year as prices rise.',
    },
    hi: {
      title: 'जीवन उत्सव',
      summary: 'कुछ साल प्रीमियम भरें, जीवन भर बीमा और सालाना आय पाएँ।',
      entryAge: '30 दिन–65 वर्ष',
      term: 'आजीवन',
      minimumSumAssured: '₹5 लाख',
      features: [
        'प्रीमियम 5 से 16 वर्ष भरना होता है।',
        'प्रतीक्षा अवधि के बाद आय हर साल ली जा सकती है या जमा रहने दी जा सकती है।',
      ],
      audience: 'अच्छी कमाई के दौर में आगे के लिए तय आय का इंतज़ाम करने वाले।',
      caution:
        'मैच्योरिटी राशि नहीं मिलती, और महँगाई के साथ तय आय की कीमत घटती जाती है।',
    },
    gu: {
      title: 'જીવન ઉત્સવ',
      summary: 'થોડાં વર્ષ પ્રીમિયમ ભરો, આજીવન વીમો અને વાર્ષિક આવક મેળવો.',
      entryAge: '30 દિવસ–65 વર્ષ',
      term: 'આજીવન',
      minimumSumAssured: '₹5 લાખ',
      features: [
        'પ્રીમિયમ 5થી 16 વર્ષ ભરવાનું હોય છે.',
        'વેઇટિંગ પિરિયડ પછી આવક દર વર્ષે લઈ શકાય છે અથવા જમા રહેવા દઈ શકાય છે.',
      ],
      audience: 'સારી કમાણીનાં વર્ષોમાં આગળ માટે નક્કી આવકની ગોઠવણ કરનારા.',
      caution:
        'પાકતી રકમ મળતી નથી, અને મોંઘવારી વધે તેમ નક્કી આવકની ખરીદશક્તિ ઘટતી જાય છે.',
    },
  },
  {
    planNumber: '748',
    uin: '512N316V03',
    planType: 'money-back',
    en: {
      title: 'Bima Shree',
      summary: 'A money-back plan for larger sums, with guaranteed additions.',
      entryAge: '8–55 years',
      term: '14, 16, 18, 20, 24 or 28 years',
      minimumSumAssured: '₹10 lakh',
      features: [
        'Premiums stop four years before maturity.',
        'Two survival benefits are paid, four and two years before maturity. The rest of the sum assured comes at maturity, with the additions.',
      ],
      audience:
        'A higher-income client with several large expenses due close together.',
      caution:
        'Survival benefits reduce the amount left for maturity. A loyalty addition is not guaranteed.',
    },
    hi: {
      title: 'बीमा श्री',
      summary: 'बड़ी बीमा राशि का मनी बैक प्लान, गारंटीड एडिशन के साथ।',
      entryAge: '8–55 वर्ष',
      term: '14, 16, 18, 20, 24 या 28 वर्ष',
      minimumSumAssured: '₹10 लाख',
      features: [
        'प्रीमियम मैच्योरिटी से चार साल पहले पूरे हो जाते हैं।',
        'मैच्योरिटी से चार और दो साल पहले मनी बैक मिलता है। बची बीमा राशि एडिशन के साथ मैच्योरिटी पर मिलती है।',
      ],
      audience: 'अधिक आय वाले ग्राहक, जिनके कई बड़े खर्च आसपास के वर्षों में आने हैं।',
      caution: 'मनी बैक से मैच्योरिटी की रकम घटती है। लॉयल्टी एडिशन की गारंटी नहीं है।',
    },
    gu: {
      title: 'બીમા શ્રી',
      summary: 'મોટી વીમા રકમનો મની બેક પ્લાન, ગેરંટીડ એડિશન સાથે.',
      entryAge: '8–55 વર્ષ',
      term: '14, 16, 18, 20, 24 કે 28 વર્ષ',
      minimumSumAssured: '₹10 લાખ',
      features: [
        'પ્રીમિયમ પાકતી મુદતનાં ચાર વર્ષ પહેલાં પૂરાં થાય છે.',
        'પાકતી મુદતનાં ચાર અને બે વર્ષ પહેલાં મની બેક મળે છે. બાકીની વીમા રકમ એડિશન સાથે પાકતી મુદતે મળે છે.',
      ],
      audience:
        'વધુ આવકવાળા ગ્રાહકો, જેમને નજીકનજીકનાં વર્ષોમાં ઘણા મોટા ખર્ચ આવવાના છે.',
      caution: 'મની બેકથી પાકતી મુદતે મળતી રકમ ઘટે છે. લોયલ્ટી એડિશનની ગેરંટી નથી.',
    },
  },
  {
    planNumber: '720',
    uin: '512N280V03',
    planType: 'money-back',
    en: {
      title: 'New Money Back, 20 Years',
      summary:
        'Part of the sum assured comes back every five years, while cover continues.',
      entryAge: '13–50 years',
      term: '20 years',
      features: [
        'Premiums are paid for 15 years.',
        'The rest of the sum assured and declared bonuses are paid at maturity. Earlier payouts do not reduce the death benefit.',
      ],
      audience: 'A family that expects a sizeable expense every few years.',
      caution:
        'Money taken early does not grow. Future bonuses are not guaranteed.',
    },
    hi: {
      title: 'न्यू मनी बैक, 20 वर्ष',
      summary: 'हर पाँच साल में बीमा राशि का एक हिस्सा वापस, और बीमा जारी।',
      entryAge: '13–50 वर्ष',
      term: '20 वर्ष',
      features: [
        'प्रीमियम 15 वर्ष भरना होता है।',
        'बची बीमा राशि और घोषित बोनस मैच्योरिटी पर मिलते हैं। पहले मिली रकम मृत्यु लाभ से नहीं कटती।',
      ],
      audience: 'जिन परिवारों में हर कुछ साल में बड़ा खर्च आता है।',
      caution: 'पहले निकाली गई रकम आगे नहीं बढ़ती। भविष्य के बोनस की गारंटी नहीं है।',
    },
    gu: {
      title: 'ન્યૂ મની બેક, 20 વર્ષ',
      summary: 'દર પાંચ વર્ષે વીમા રકમનો એક ભાગ પાછો મળે છે, અને વીમો ચાલુ રહે છે.',
      entryAge: '13–50 વર્ષ',
      term: '20 વર્ષ',
      features: [
        'પ્રીમિયમ 15 વર્ષ ભરવાનું હોય છે.',
        'બાકીની વીમા રકમ અને જાહેર થયેલાં બોનસ પાકતી મુદતે મળે છે. અગાઉ મળેલી રકમ મૃત્યુ લાભમાંથી કપાતી નથી.',
      ],
      audience: 'જે પરિવારોમાં દર થોડાં વર્ષે મોટો ખર્ચ આવે છે.',
      caution: 'વહેલી લીધેલી રકમ આગળ વધતી નથી. ભવિષ્યનાં બોનસની ગેરંટી નથી.',
    },
  },
];
