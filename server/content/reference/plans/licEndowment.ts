import type { LicPlanDefinition } from './definition.js';

export const LIC_ENDOWMENT_PLANS: LicPlanDefinition[] = [
  {
    planNumber: '714',
    uin: '512N277V03',
    planType: 'endowment',
    en: {
      title: 'New Endowment',
      summary:
        'Regular saving with life cover, paid as a lump sum at maturity.',
      entryAge: '8–50 years',
      term: '12–35 years',
      minimumSumAssured: '₹2 lakh',
      features: [
        'Premiums are paid for the whole term.',
        'The sum assured and declared bonuses are paid at maturity. The family receives the death benefit if the life assured dies earlier.',
      ],
      audience:
        'A first-time buyer who wants a simple, disciplined way to save for a distant goal.',
      caution:
        'Future bonuses are not guaranteed. Stopping early usually returns less than was paid.',
    },
    hi: {
      title: 'न्यू एंडोमेंट',
      summary: 'जीवन बीमा के साथ नियमित बचत, मैच्योरिटी पर एकमुश्त राशि।',
      entryAge: '8–50 वर्ष',
      term: '12–35 वर्ष',
      minimumSumAssured: '₹2 लाख',
      features: [
        'प्रीमियम पूरी अवधि तक भरना होता है।',
        'मैच्योरिटी पर बीमा राशि और घोषित बोनस मिलते हैं। उससे पहले मृत्यु होने पर परिवार को मृत्यु लाभ मिलता है।',
      ],
      audience:
        'पहली बार बीमा लेने वाले, जो दूर के लक्ष्य के लिए सरल और नियमित बचत चाहते हैं।',
      caution:
        'भविष्य के बोनस की गारंटी नहीं है। बीच में बंद करने पर अक्सर जमा से कम रकम मिलती है।',
    },
  },
  {
    planNumber: '715',
    uin: '512N279V03',
    planType: 'endowment',
    en: {
      title: 'New Jeevan Anand',
      summary:
        'A lump sum at maturity, with life cover that continues afterwards.',
      entryAge: '18–50 years',
      term: '15–35 years',
      minimumSumAssured: '₹2 lakh',
      features: [
        'The sum assured and declared bonuses are paid at the end of the term.',
        'Cover for the basic sum assured then continues for life, with no further premium.',
      ],
      audience:
        'Someone who wants savings for their own goal and an amount left for the family.',
      caution:
        'Future bonuses are not guaranteed. Lifelong cover makes the premium higher than a plain endowment.',
    },
    hi: {
      title: 'न्यू जीवन आनंद',
      summary: 'मैच्योरिटी पर एकमुश्त राशि, और उसके बाद भी जारी रहने वाला बीमा।',
      entryAge: '18–50 वर्ष',
      term: '15–35 वर्ष',
      minimumSumAssured: '₹2 लाख',
      features: [
        'अवधि पूरी होने पर बीमा राशि और घोषित बोनस मिलते हैं।',
        'इसके बाद मूल बीमा राशि का कवर बिना प्रीमियम के जीवन भर चलता है।',
      ],
      audience:
        'जो अपने लक्ष्य के लिए बचत भी चाहते हैं और परिवार के लिए रकम भी छोड़ना चाहते हैं।',
      caution:
        'भविष्य के बोनस की गारंटी नहीं है। आजीवन कवर के कारण प्रीमियम साधारण एंडोमेंट से अधिक है।',
    },
  },
  {
    planNumber: '717',
    uin: '512N283V03',
    planType: 'endowment',
    en: {
      title: 'Single Premium Endowment',
      summary: 'Pay once for life cover and a lump sum at maturity.',
      entryAge: '30 days–65 years',
      term: '10–25 years',
      minimumSumAssured: '₹1 lakh',
      features: [
        'One premium is paid at the start, so the policy cannot lapse for a missed instalment.',
        'The sum assured and declared bonuses are paid at maturity.',
      ],
      audience:
        'A client with a one-time amount, or a seasonal income, and a goal ten or more years away.',
      caution:
        'Bonuses are not guaranteed. Maturity proceeds of a single-premium policy can be taxable.',
    },
    hi: {
      title: 'सिंगल प्रीमियम एंडोमेंट',
      summary: 'एक बार भुगतान, जीवन बीमा और मैच्योरिटी पर एकमुश्त राशि।',
      entryAge: '30 दिन–65 वर्ष',
      term: '10–25 वर्ष',
      minimumSumAssured: '₹1 लाख',
      features: [
        'प्रीमियम शुरू में एक ही बार लगता है, इसलिए किस्त छूटने से पॉलिसी बंद होने का डर नहीं।',
        'मैच्योरिटी पर बीमा राशि और घोषित बोनस मिलते हैं।',
      ],
      audience:
        'जिनके पास एकमुश्त रकम या मौसमी आय है और लक्ष्य दस साल या उससे अधिक दूर है।',
      caution:
        'बोनस की गारंटी नहीं है। सिंगल प्रीमियम पॉलिसी की मैच्योरिटी राशि पर टैक्स लग सकता है।',
    },
  },
  {
    planNumber: '733',
    uin: '512N297V03',
    planType: 'endowment',
    en: {
      title: 'Jeevan Lakshya',
      summary:
        'Saves for a family goal, and keeps it funded if the earning parent dies.',
      entryAge: '18–50 years',
      term: '13–25 years',
      minimumSumAssured: '₹2 lakh',
      features: [
        'The sum assured and declared bonuses are paid at maturity.',
        'On death during the term, the family receives a yearly income, and a lump sum on the original maturity date.',
      ],
      audience:
        'A parent saving for a child’s education or marriage on a known date.',
      caution:
        'After a death the main amount is paid at maturity, not at once. Bonuses are not guaranteed.',
    },
    hi: {
      title: 'जीवन लक्ष्य',
      summary: 'परिवार के लक्ष्य के लिए बचत, जो कमाने वाले के न रहने पर भी पूरी होती है।',
      entryAge: '18–50 वर्ष',
      term: '13–25 वर्ष',
      minimumSumAssured: '₹2 लाख',
      features: [
        'मैच्योरिटी पर बीमा राशि और घोषित बोनस मिलते हैं।',
        'अवधि के दौरान मृत्यु होने पर परिवार को सालाना आय और तय मैच्योरिटी की तारीख पर एकमुश्त राशि मिलती है।',
      ],
      audience: 'बच्चे की पढ़ाई या शादी के लिए तय समय पर रकम चाहने वाले माता-पिता।',
      caution:
        'मृत्यु के बाद मुख्य राशि तुरंत नहीं, मैच्योरिटी पर मिलती है। बोनस की गारंटी नहीं है।',
    },
  },
  {
    planNumber: '736',
    uin: '512N304V03',
    planType: 'endowment',
    en: {
      title: 'Jeevan Labh',
      summary: 'Pay for a limited period and stay covered until maturity.',
      entryAge: '8–59 years',
      term: '16, 21 or 25 years',
      minimumSumAssured: '₹2 lakh',
      features: [
        'Premiums run for 10, 15 or 16 years, for the three terms in that order.',
        'The sum assured and declared bonuses are paid at maturity. Nothing is paid out in between.',
      ],
      audience:
        'A client who wants to finish paying before school fees peak or retirement begins.',
      caution:
        'Fewer instalments mean larger ones. Future bonuses are not guaranteed.',
    },
    hi: {
      title: 'जीवन लाभ',
      summary: 'सीमित समय तक प्रीमियम भरें और मैच्योरिटी तक सुरक्षित रहें।',
      entryAge: '8–59 वर्ष',
      term: '16, 21 या 25 वर्ष',
      minimumSumAssured: '₹2 लाख',
      features: [
        'तीनों अवधियों के लिए प्रीमियम क्रमशः 10, 15 और 16 वर्ष भरना होता है।',
        'मैच्योरिटी पर बीमा राशि और घोषित बोनस मिलते हैं। बीच में कोई भुगतान नहीं होता।',
      ],
      audience:
        'जो पढ़ाई का खर्च बढ़ने या रिटायर होने से पहले प्रीमियम पूरा करना चाहते हैं।',
      caution: 'किस्तें कम हैं, इसलिए हर किस्त बड़ी है। भविष्य के बोनस की गारंटी नहीं है।',
    },
  },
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
  },
  {
    planNumber: '912',
    uin: '512N387V02',
    planType: 'endowment',
    en: {
      title: 'Nav Jeevan Shree',
      summary:
        'Limited-period saving with life cover and guaranteed additions.',
      entryAge: '30 days–60 years',
      term: '10–20 years',
      minimumSumAssured: '₹5 lakh',
      features: [
        'The sum assured and accrued guaranteed additions are paid at maturity.',
        'One of two levels of death cover is chosen at the start and cannot be changed.',
      ],
      audience:
        'A saver who prefers a known maturity amount to a bonus that varies.',
      caution:
        'Additions are calculated on the premium, not the sum assured, and need premiums to be paid on time.',
    },
    hi: {
      title: 'नव जीवन श्री',
      summary: 'सीमित समय की बचत, जीवन बीमा और गारंटीड एडिशन के साथ।',
      entryAge: '30 दिन–60 वर्ष',
      term: '10–20 वर्ष',
      minimumSumAssured: '₹5 लाख',
      features: [
        'मैच्योरिटी पर बीमा राशि और जमा गारंटीड एडिशन मिलते हैं।',
        'मृत्यु कवर के दो विकल्पों में से एक शुरू में चुनना होता है, जो बाद में नहीं बदलता।',
      ],
      audience: 'जिन्हें घटते-बढ़ते बोनस के बजाय तय मैच्योरिटी राशि पसंद है।',
      caution:
        'एडिशन बीमा राशि पर नहीं, प्रीमियम पर गिने जाते हैं और इनके लिए प्रीमियम समय पर भरना ज़रूरी है।',
    },
  },
  {
    planNumber: '881',
    uin: '512N389V01',
    planType: 'endowment',
    en: {
      title: 'Bima Lakshmi',
      summary: 'A savings plan for women, with payouts along the way.',
      entryAge: '18–50 years',
      term: '25 years',
      minimumSumAssured: '₹2 lakh',
      features: [
        'A survival benefit is paid when premiums end, every two years or every four years, as chosen at the start.',
        'The sum assured and accrued guaranteed additions are paid at maturity.',
      ],
      audience:
        'A woman who wants long-term savings and cover in her own name.',
      caution:
        'The term is fixed at 25 years, and the payout option cannot be changed later.',
    },
    hi: {
      title: 'बीमा लक्ष्मी',
      summary: 'महिलाओं के लिए बचत प्लान, बीच-बीच में भुगतान के साथ।',
      entryAge: '18–50 वर्ष',
      term: '25 वर्ष',
      minimumSumAssured: '₹2 लाख',
      features: [
        'चुने गए विकल्प के अनुसार प्रीमियम पूरे होने पर, हर दो साल या हर चार साल में रकम मिलती है।',
        'मैच्योरिटी पर बीमा राशि और जमा गारंटीड एडिशन मिलते हैं।',
      ],
      audience: 'अपने नाम पर लंबी अवधि की बचत और बीमा चाहने वाली महिलाएँ।',
      caution: 'अवधि 25 वर्ष तय है और भुगतान का विकल्प बाद में नहीं बदलता।',
    },
  },
  {
    planNumber: '888',
    uin: '512N393V01',
    planType: 'endowment',
    en: {
      title: 'New Jeevan Sathi, Single Premium',
      summary: 'One payment and one policy for a married couple.',
      entryAge: '18–60 years',
      term: '10, 15, 20 or 25 years',
      minimumSumAssured: '₹3 lakh',
      features: [
        'Both spouses are covered under one joint-life policy.',
        'Of the two death benefit options, the higher one has a lower maximum entry age and shorter terms.',
      ],
      audience: 'A couple setting aside a lump sum for a shared goal.',
      caution:
        'Explain what is paid on the first death, on the second and at maturity. Proceeds can be taxable.',
    },
    hi: {
      title: 'न्यू जीवन साथी, सिंगल प्रीमियम',
      summary: 'पति-पत्नी के लिए एक भुगतान, एक पॉलिसी।',
      entryAge: '18–60 वर्ष',
      term: '10, 15, 20 या 25 वर्ष',
      minimumSumAssured: '₹3 लाख',
      features: [
        'एक ही संयुक्त पॉलिसी में पति और पत्नी दोनों का बीमा होता है।',
        'मृत्यु लाभ के दो विकल्प हैं। अधिक कवर वाले विकल्प में अधिकतम प्रवेश आयु और अवधि कम है।',
      ],
      audience: 'साझा लक्ष्य के लिए एकमुश्त रकम अलग रखने वाले दंपती।',
      caution:
        'पहली मृत्यु, दूसरी मृत्यु और मैच्योरिटी पर क्या मिलेगा, यह समझाएँ। राशि पर टैक्स लग सकता है।',
    },
  },
  {
    planNumber: '890',
    uin: '512N395V01',
    planType: 'endowment',
    en: {
      title: 'New Bima Jyoti',
      summary:
        'Life cover with a maturity amount that is known from the start.',
      entryAge: '30 days–60 years',
      term: '15–20 years',
      minimumSumAssured: '₹1.25 lakh',
      features: [
        'Guaranteed additions accrue for the whole term, also after premiums end.',
        'They are paid with the sum assured at maturity.',
      ],
      audience: 'A cautious saver with a modest budget.',
      caution:
        'Additions are calculated on premiums paid. Show the benefit illustration instead of quoting the addition rate as a return.',
    },
    hi: {
      title: 'न्यू बीमा ज्योति',
      summary: 'जीवन बीमा, और मैच्योरिटी राशि शुरू से ही तय।',
      entryAge: '30 दिन–60 वर्ष',
      term: '15–20 वर्ष',
      minimumSumAssured: '₹1.25 लाख',
      features: [
        'गारंटीड एडिशन पूरी अवधि तक जुड़ते हैं, प्रीमियम पूरे होने के बाद भी।',
        'ये मैच्योरिटी पर बीमा राशि के साथ मिलते हैं।',
      ],
      audience: 'छोटे बजट में जोखिम से बचकर बचत करने वाले।',
      caution:
        'एडिशन भरे गए प्रीमियम पर गिने जाते हैं। इनकी दर को रिटर्न न बताएँ, बेनिफ़िट इलस्ट्रेशन दिखाएँ।',
    },
  },
];
