import type { LicPlanDefinition } from './definition.js';

export const LIC_CHILD_PLANS: LicPlanDefinition[] = [
  {
    planNumber: '774',
    uin: '512N365V02',
    planType: 'child',
    en: {
      title: 'Amritbaal',
      summary:
        'A savings plan on a child’s life, with additions fixed in advance.',
      entryAge: '30 days–13 years',
      term: '10–25 years (single premium 5–25)',
      minimumSumAssured: '₹2 lakh',
      features: [
        'Premiums are paid once or for a limited period.',
        'The sum assured and accrued guaranteed additions are paid at maturity. There is no bonus.',
      ],
      audience:
        'Parents or grandparents who want a known amount for higher education.',
      caution:
        'The child is the life assured, so the parent needs separate cover. An addition rate is not a rate of return.',
    },
    hi: {
      title: 'अमृतबाल',
      summary: 'बच्चे के नाम पर बचत प्लान, जिसमें जुड़ने वाली राशि पहले से तय है।',
      entryAge: '30 दिन–13 वर्ष',
      term: '10–25 वर्ष (सिंगल प्रीमियम 5–25)',
      minimumSumAssured: '₹2 लाख',
      features: [
        'प्रीमियम एक बार या सीमित समय तक भरना होता है।',
        'मैच्योरिटी पर बीमा राशि और जमा गारंटीड एडिशन मिलते हैं। बोनस नहीं मिलता।',
      ],
      audience: 'उच्च शिक्षा के लिए तय रकम चाहने वाले माता-पिता या दादा-दादी।',
      caution:
        'बीमा बच्चे का होता है, इसलिए माता-पिता को अपना कवर अलग से चाहिए। एडिशन की दर रिटर्न की दर नहीं है।',
    },
    gu: {
      title: 'અમૃતબાલ',
      summary: 'બાળકના નામે બચત પ્લાન, જેમાં ઉમેરાતી રકમ અગાઉથી નક્કી છે.',
      entryAge: '30 દિવસ–13 વર્ષ',
      term: '10–25 વર્ષ (સિંગલ પ્રીમિયમ 5–25)',
      minimumSumAssured: '₹2 લાખ',
      features: [
        'પ્રીમિયમ એક વાર અથવા મર્યાદિત સમય સુધી ભરવાનું હોય છે.',
        'પાકતી મુદતે વીમા રકમ અને જમા થયેલાં ગેરંટીડ એડિશન મળે છે. બોનસ મળતું નથી.',
      ],
      audience: 'ઉચ્ચ શિક્ષણ માટે નક્કી રકમ ઇચ્છતાં માતા-પિતા કે દાદા-દાદી.',
      caution:
        'વીમો બાળકનો હોય છે, તેથી માતા-પિતાને અલગ કવર જોઈએ. એડિશનનો દર એ વળતરનો દર નથી.',
    },
  },
  {
    planNumber: '732',
    uin: '512N296V03',
    planType: 'child',
    en: {
      title: 'New Children’s Money Back',
      summary: 'Payouts in a child’s college years, and the balance at age 25.',
      entryAge: '0–12 years',
      term: 'Until the child is 25',
      minimumSumAssured: '₹2 lakh',
      features: [
        'Part of the sum assured is paid in instalments from age 18.',
        'The balance and declared bonuses are paid at maturity.',
      ],
      audience:
        'Parents who want money to arrive at each stage of higher education.',
      caution:
        'The child is the life assured. Premiums stop on a parent’s death only with the premium waiver rider.',
    },
    hi: {
      title: 'न्यू चिल्ड्रन्स मनी बैक',
      summary: 'कॉलेज के वर्षों में किस्तों में रकम और 25 की उम्र पर बाकी राशि।',
      entryAge: '0–12 वर्ष',
      term: 'बच्चे के 25 वर्ष का होने तक',
      minimumSumAssured: '₹2 लाख',
      features: [
        '18 वर्ष की आयु से बीमा राशि का हिस्सा किस्तों में मिलता है।',
        'बाकी राशि और घोषित बोनस मैच्योरिटी पर मिलते हैं।',
      ],
      audience: 'उच्च शिक्षा के हर पड़ाव पर रकम चाहने वाले माता-पिता।',
      caution:
        'बीमा बच्चे का होता है। अभिभावक की मृत्यु पर प्रीमियम तभी माफ़ होता है जब प्रीमियम वेवर राइडर लिया हो।',
    },
    gu: {
      title: 'ન્યૂ ચિલ્ડ્રન્સ મની બેક',
      summary: 'બાળકનાં કોલેજનાં વર્ષોમાં હપ્તે રકમ, અને 25 વર્ષની ઉંમરે બાકીની રકમ.',
      entryAge: '0–12 વર્ષ',
      term: 'બાળક 25 વર્ષનું થાય ત્યાં સુધી',
      minimumSumAssured: '₹2 લાખ',
      features: [
        '18 વર્ષની ઉંમરથી વીમા રકમનો ભાગ હપ્તામાં મળે છે.',
        'બાકીની રકમ અને જાહેર થયેલાં બોનસ પાકતી મુદતે મળે છે.',
      ],
      audience: 'ઉચ્ચ શિક્ષણના દરેક તબક્કે રકમ ઇચ્છતાં માતા-પિતા.',
      caution:
        'વીમો બાળકનો હોય છે. વાલીનું મૃત્યુ થાય ત્યારે પ્રીમિયમ તો જ માફ થાય છે, જો પ્રીમિયમ વેવર રાઇડર લીધું હોય.',
    },
  },
  {
    planNumber: '734',
    uin: '512N299V03',
    planType: 'child',
    en: {
      title: 'Jeevan Tarun',
      summary:
        'A child plan with a choice of yearly payouts from age 20 to 24.',
      entryAge: '30 days–12 years',
      term: 'Until the child is 25',
      minimumSumAssured: '₹2 lakh',
      features: [
        'Choose nothing, 5%, 10% or 15% of the sum assured each year from age 20 to 24.',
        'The remaining 100%, 75%, 50% or 25% is paid at 25, with declared bonuses.',
      ],
      audience:
        'Parents dividing one fund between course fees and a start in life.',
      caution:
        'The option is fixed at the start. Payouts begin at 20, after most first-year college fees are due.',
    },
    hi: {
      title: 'जीवन तरुण',
      summary: 'बच्चों का प्लान, 20 से 24 की उम्र तक सालाना रकम के विकल्प के साथ।',
      entryAge: '30 दिन–12 वर्ष',
      term: 'बच्चे के 25 वर्ष का होने तक',
      minimumSumAssured: '₹2 लाख',
      features: [
        '20 से 24 की उम्र तक हर साल बीमा राशि का शून्य, 5%, 10% या 15% चुनें।',
        'बची 100%, 75%, 50% या 25% राशि घोषित बोनस के साथ 25 की उम्र पर मिलती है।',
      ],
      audience: 'एक ही बचत को पढ़ाई और करियर की शुरुआत में बाँटने वाले माता-पिता।',
      caution:
        'विकल्प शुरू में ही तय होता है। रकम 20 की उम्र से मिलती है, जबकि कॉलेज की पहली फ़ीस अक्सर पहले लगती है।',
    },
    gu: {
      title: 'જીવન તરુણ',
      summary:
        'બાળકો માટેનો પ્લાન, 20થી 24 વર્ષની ઉંમર સુધી વાર્ષિક રકમના વિકલ્પ સાથે.',
      entryAge: '30 દિવસ–12 વર્ષ',
      term: 'બાળક 25 વર્ષનું થાય ત્યાં સુધી',
      minimumSumAssured: '₹2 લાખ',
      features: [
        '20થી 24 વર્ષની ઉંમર સુધી દર વર્ષે વીમા રકમના શૂન્ય, 5%, 10% કે 15% પસંદ કરો.',
        'બાકીની 100%, 75%, 50% કે 25% રકમ જાહેર થયેલાં બોનસ સાથે 25 વર્ષની ઉંમરે મળે છે.',
      ],
      audience: 'એક જ બચતને ભણતર અને કારકિર્દીની શરૂઆત વચ્ચે વહેંચવા માગતાં માતા-પિતા.',
      caution:
        'વિકલ્પ શરૂઆતમાં જ નક્કી થાય છે. રકમ 20 વર્ષની ઉંમરથી મળે છે, જ્યારે કોલેજની પહેલી ફી મોટે ભાગે તે પહેલાં ભરવી પડે છે.',
    },
  },
];
