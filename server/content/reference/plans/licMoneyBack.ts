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
  },
  {
    planNumber: '771',
    uin: '512N363V02',
    planType: 'whole-life',
    en: {
      title: 'Jeevan Utsav',
      summary: 'Pay for a few years for lifelong cover and a yearly income.',
      entryAge: 'Up to 65 years',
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
      entryAge: '65 वर्ष तक',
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
  },
];
