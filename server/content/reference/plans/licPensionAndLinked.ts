import type { LicPlanDefinition } from './definition.js';

export const LIC_PENSION_AND_LINKED_PLANS: LicPlanDefinition[] = [
  {
    planNumber: '857',
    uin: '512N337V07',
    planType: 'pension',
    en: {
      title: 'Jeevan Akshay-VII',
      summary:
        'Turn a lump sum into a pension that starts now and lasts for life.',
      entryAge: '25–85 years (100 under one option)',
      term: 'Life',
      minimumPurchasePrice: '₹1 lakh (₹10 lakh under age 30)',
      features: [
        'The annuity rate is fixed on the day of purchase.',
        'Ten options include joint life and return of the purchase price.',
      ],
      audience: 'A retiree who wants essential expenses met by a fixed income.',
      caution:
        'The option cannot be changed, and some options leave nothing on death. The pension is taxable.',
    },
    hi: {
      title: 'जीवन अक्षय-VII',
      summary: 'एकमुश्त रकम से तुरंत शुरू होने वाली आजीवन पेंशन।',
      entryAge: '25–85 वर्ष (एक विकल्प में 100)',
      term: 'आजीवन',
      minimumPurchasePrice: '₹1 लाख (30 से कम आयु में ₹10 लाख)',
      features: [
        'पेंशन की दर खरीद के दिन ही तय हो जाती है।',
        'दस विकल्प हैं, जिनमें संयुक्त जीवन और खरीद मूल्य की वापसी शामिल हैं।',
      ],
      audience: 'ज़रूरी खर्चों के लिए तय आय चाहने वाले सेवानिवृत्त लोग।',
      caution:
        'विकल्प बदला नहीं जा सकता, और कुछ विकल्पों में मृत्यु पर कुछ नहीं मिलता। पेंशन पर टैक्स लगता है।',
    },
  },
  {
    planNumber: '758',
    uin: '512N338V08',
    planType: 'pension',
    en: {
      title: 'New Jeevan Shanti',
      summary: 'Pay once today for a lifelong pension that starts later.',
      entryAge: '30–79 years',
      term: 'Life',
      minimumPurchasePrice: '₹1.5 lakh',
      features: [
        'The pension starts after a deferment period chosen at purchase.',
        'It can be on one life or two, and the nominee receives a death benefit.',
      ],
      audience:
        'Someone a few years from retirement who wants to fix their pension now.',
      caution:
        'No income is paid during deferment. The pension is taxable and does not rise with prices.',
    },
    hi: {
      title: 'न्यू जीवन शांति',
      summary: 'आज एक बार भुगतान, कुछ साल बाद से आजीवन पेंशन।',
      entryAge: '30–79 वर्ष',
      term: 'आजीवन',
      minimumPurchasePrice: '₹1.5 लाख',
      features: [
        'पेंशन खरीद के समय चुनी गई स्थगन अवधि के बाद शुरू होती है।',
        'एकल या संयुक्त जीवन चुन सकते हैं, और नॉमिनी को मृत्यु लाभ मिलता है।',
      ],
      audience: 'जो कुछ साल में रिटायर होंगे और पेंशन अभी तय करना चाहते हैं।',
      caution:
        'स्थगन अवधि में आय नहीं मिलती। पेंशन पर टैक्स लगता है और वह महँगाई के साथ नहीं बढ़ती।',
    },
  },
  {
    planNumber: '862',
    uin: '512N342V05',
    planType: 'pension',
    en: {
      title: 'Saral Pension',
      summary:
        'A lifelong pension, with the purchase price returned to the nominee.',
      entryAge: '40–80 years',
      term: 'Life',
      minimumPurchasePrice: 'Set by the minimum annuity',
      features: [
        'There are two options: single life, and joint life with the spouse.',
        'Both return the full purchase price after the last death.',
      ],
      audience:
        'A retiree who wants few choices and the capital kept for the family.',
      caution:
        'Returning the price makes the pension lower than a life-only annuity. The pension is taxable.',
    },
    hi: {
      title: 'सरल पेंशन',
      summary: 'आजीवन पेंशन, और बाद में खरीद मूल्य नॉमिनी को वापस।',
      entryAge: '40–80 वर्ष',
      term: 'आजीवन',
      minimumPurchasePrice: 'न्यूनतम पेंशन के अनुसार',
      features: [
        'दो विकल्प हैं: एकल जीवन, और जीवनसाथी के साथ संयुक्त जीवन।',
        'दोनों में अंतिम मृत्यु के बाद पूरा खरीद मूल्य लौटता है।',
      ],
      audience: 'जो आसान विकल्प और परिवार के लिए मूलधन सुरक्षित चाहते हैं।',
      caution:
        'मूल्य वापसी के कारण पेंशन बिना वापसी वाले विकल्प से कम होती है। पेंशन पर टैक्स लगता है।',
    },
  },
  {
    planNumber: '879',
    uin: '512N386V01',
    planType: 'pension',
    en: {
      title: 'Smart Pension',
      summary: 'An immediate pension with a wide choice of options.',
      entryAge: 'From 18; maximum 65–100 by option',
      term: 'Life',
      minimumPurchasePrice: '₹1 lakh',
      features: [
        'Options include a guaranteed period, an increasing pension and joint life.',
        'Some options return the purchase price, on death or early.',
      ],
      audience:
        'A client who needs the pension shaped around a spouse or rising costs.',
      caution:
        'Each added feature lowers the starting pension. Compare quotations for two or three options.',
    },
    hi: {
      title: 'स्मार्ट पेंशन',
      summary: 'तुरंत शुरू होने वाली पेंशन, कई विकल्पों के साथ।',
      entryAge: '18 से; अधिकतम 65–100, विकल्प के अनुसार',
      term: 'आजीवन',
      minimumPurchasePrice: '₹1 लाख',
      features: [
        'गारंटीड अवधि, बढ़ती पेंशन और संयुक्त जीवन जैसे विकल्प हैं।',
        'कुछ विकल्पों में खरीद मूल्य मृत्यु पर या उससे पहले लौटता है।',
      ],
      audience: 'जिन्हें जीवनसाथी या बढ़ते खर्च के हिसाब से पेंशन चाहिए।',
      caution:
        'हर अतिरिक्त सुविधा से शुरुआती पेंशन घटती है। दो-तीन विकल्पों के कोटेशन की तुलना करें।',
    },
  },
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
  },
];
