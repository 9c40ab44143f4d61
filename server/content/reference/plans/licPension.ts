import type { LicPlanDefinition } from './definition.js';

export const LIC_PENSION_PLANS: LicPlanDefinition[] = [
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
    gu: {
      title: 'જીવન અક્ષય-VII',
      summary: 'એકસામટી રકમમાંથી તરત શરૂ થતું આજીવન પેન્શન.',
      entryAge: '25–85 વર્ષ (એક વિકલ્પમાં 100)',
      term: 'આજીવન',
      minimumPurchasePrice: '₹1 લાખ (30થી ઓછી ઉંમરે ₹10 લાખ)',
      features: [
        'પેન્શનનો દર ખરીદીના દિવસે જ નક્કી થઈ જાય છે.',
        'દસ વિકલ્પ છે, જેમાં સંયુક્ત જીવન અને ખરીદ કિંમત પરત મળવાના વિકલ્પ સામેલ છે.',
      ],
      audience: 'જરૂરી ખર્ચ માટે નક્કી આવક ઇચ્છતા નિવૃત્ત લોકો.',
      caution:
        'વિકલ્પ બદલી શકાતો નથી, અને કેટલાક વિકલ્પોમાં મૃત્યુ પછી કંઈ મળતું નથી. પેન્શન પર ટેક્સ લાગે છે.',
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
    gu: {
      title: 'ન્યૂ જીવન શાંતિ',
      summary: 'આજે એક વાર ભરો, પછીથી શરૂ થતું આજીવન પેન્શન મેળવો.',
      entryAge: '30–79 વર્ષ',
      term: 'આજીવન',
      minimumPurchasePrice: '₹1.5 લાખ',
      features: [
        'ખરીદી વખતે પસંદ કરેલો મુલતવી સમયગાળો પૂરો થાય પછી પેન્શન શરૂ થાય છે.',
        'એક કે બે વ્યક્તિના જીવન પર લઈ શકાય છે, અને નોમિનીને મૃત્યુ લાભ મળે છે.',
      ],
      audience: 'જેઓ થોડાં વર્ષમાં નિવૃત્ત થશે અને પેન્શન અત્યારે નક્કી કરવા માગે છે.',
      caution:
        'મુલતવી સમયગાળામાં આવક મળતી નથી. પેન્શન પર ટેક્સ લાગે છે અને તે મોંઘવારી સાથે વધતું નથી.',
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
    gu: {
      title: 'સરલ પેન્શન',
      summary: 'આજીવન પેન્શન, અને પછી ખરીદ કિંમત નોમિનીને પરત.',
      entryAge: '40–80 વર્ષ',
      term: 'આજીવન',
      minimumPurchasePrice: 'લઘુતમ પેન્શન મુજબ',
      features: [
        'બે વિકલ્પ છે: એક વ્યક્તિનું જીવન, અને જીવનસાથી સાથે સંયુક્ત જીવન.',
        'બંનેમાં છેલ્લા મૃત્યુ પછી પૂરી ખરીદ કિંમત પરત મળે છે.',
      ],
      audience: 'જે નિવૃત્ત લોકોને સરળ વિકલ્પ જોઈએ છે અને મૂડી પરિવાર માટે જાળવવી છે.',
      caution:
        'કિંમત પરત મળતી હોવાથી પેન્શન, કિંમત પરત ન મળે તેવા વિકલ્પ કરતાં ઓછું હોય છે. પેન્શન પર ટેક્સ લાગે છે.',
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
    gu: {
      title: 'સ્માર્ટ પેન્શન',
      summary: 'તરત શરૂ થતું પેન્શન, ઘણા વિકલ્પો સાથે.',
      entryAge: '18થી; વિકલ્પ મુજબ મહત્તમ 65–100',
      term: 'આજીવન',
      minimumPurchasePrice: '₹1 લાખ',
      features: [
        'ગેરંટીડ સમયગાળો, વધતું પેન્શન અને સંયુક્ત જીવન જેવા વિકલ્પો છે.',
        'કેટલાક વિકલ્પોમાં ખરીદ કિંમત મૃત્યુ વખતે કે તે પહેલાં પરત મળે છે.',
      ],
      audience: 'જેમને જીવનસાથી કે વધતા ખર્ચને ધ્યાનમાં રાખીને પેન્શન જોઈએ છે.',
      caution:
        'દરેક વધારાની સુવિધાથી શરૂઆતનું પેન્શન ઘટે છે. બે-ત્રણ વિકલ્પનાં ક્વોટેશન સરખાવો.',
    },
  },
];
