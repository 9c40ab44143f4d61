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
    gu: {
      title: 'ન્યૂ એન્ડોમેન્ટ',
      summary: 'જીવન વીમા સાથે નિયમિત બચત, પાકતી મુદતે એકસામટી રકમ.',
      entryAge: '8–50 વર્ષ',
      term: '12–35 વર્ષ',
      minimumSumAssured: '₹2 લાખ',
      features: [
        'પ્રીમિયમ આખી મુદત સુધી ભરવાનું હોય છે.',
        'પાકતી મુદતે વીમા રકમ અને જાહેર થયેલાં બોનસ મળે છે. તે પહેલાં વીમેદારનું મૃત્યુ થાય તો પરિવારને મૃત્યુ લાભ મળે છે.',
      ],
      audience:
        'પહેલી વાર વીમો લેનારા, જેમને દૂરના લક્ષ્ય માટે સરળ અને નિયમિત બચત જોઈએ છે.',
      caution:
        'ભવિષ્યનાં બોનસની ગેરંટી નથી. વચ્ચેથી બંધ કરવાથી મોટે ભાગે ભરેલી રકમ કરતાં ઓછું મળે છે.',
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
    gu: {
      title: 'ન્યૂ જીવન આનંદ',
      summary: 'પાકતી મુદતે એકસામટી રકમ, અને તે પછી પણ ચાલુ રહેતો જીવન વીમો.',
      entryAge: '18–50 વર્ષ',
      term: '15–35 વર્ષ',
      minimumSumAssured: '₹2 લાખ',
      features: [
        'મુદત પૂરી થતાં વીમા રકમ અને જાહેર થયેલાં બોનસ મળે છે.',
        'તે પછી મૂળ વીમા રકમનું કવર પ્રીમિયમ ભર્યા વગર આજીવન ચાલુ રહે છે.',
      ],
      audience:
        'જેમને પોતાના લક્ષ્ય માટે બચત કરવી છે અને પરિવાર માટે રકમ પણ મૂકી જવી છે.',
      caution:
        'ભવિષ્યનાં બોનસની ગેરંટી નથી. આજીવન કવરને કારણે પ્રીમિયમ સાદા એન્ડોમેન્ટ કરતાં વધારે છે.',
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
    gu: {
      title: 'સિંગલ પ્રીમિયમ એન્ડોમેન્ટ',
      summary: 'એક જ વાર ભરો, જીવન વીમો અને પાકતી મુદતે એકસામટી રકમ મેળવો.',
      entryAge: '30 દિવસ–65 વર્ષ',
      term: '10–25 વર્ષ',
      minimumSumAssured: '₹1 લાખ',
      features: [
        'પ્રીમિયમ શરૂઆતમાં એક જ વાર ભરવાનું છે, તેથી હપ્તો ચૂકી જવાથી પોલિસી બંધ થતી નથી.',
        'પાકતી મુદતે વીમા રકમ અને જાહેર થયેલાં બોનસ મળે છે.',
      ],
      audience: 'જેમની પાસે એકસામટી રકમ કે મોસમી આવક છે અને લક્ષ્ય દસ કે વધુ વર્ષ દૂર છે.',
      caution:
        'બોનસની ગેરંટી નથી. સિંગલ પ્રીમિયમ પોલિસીની પાકતી રકમ પર ટેક્સ લાગી શકે છે.',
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
    gu: {
      title: 'જીવન લક્ષ્ય',
      summary: 'પરિવારના લક્ષ્ય માટે બચત, જે કમાનાર વાલી ન રહે તો પણ ચાલુ રહે છે.',
      entryAge: '18–50 વર્ષ',
      term: '13–25 વર્ષ',
      minimumSumAssured: '₹2 લાખ',
      features: [
        'પાકતી મુદતે વીમા રકમ અને જાહેર થયેલાં બોનસ મળે છે.',
        'મુદત દરમિયાન મૃત્યુ થાય તો પરિવારને વાર્ષિક આવક, અને પાકતી મુદતની મૂળ તારીખે એકસામટી રકમ મળે છે.',
      ],
      audience: 'બાળકના ભણતર કે લગ્ન માટે નક્કી સમયે રકમ ઇચ્છતાં માતા-પિતા.',
      caution: 'મૃત્યુ પછી મુખ્ય રકમ તરત નહીં, પાકતી મુદતે મળે છે. બોનસની ગેરંટી નથી.',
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
    gu: {
      title: 'જીવન લાભ',
      summary: 'મર્યાદિત સમય પ્રીમિયમ ભરો અને પાકતી મુદત સુધી સુરક્ષિત રહો.',
      entryAge: '8–59 વર્ષ',
      term: '16, 21 કે 25 વર્ષ',
      minimumSumAssured: '₹2 લાખ',
      features: [
        'ત્રણ મુદત માટે પ્રીમિયમ અનુક્રમે 10, 15 અને 16 વર્ષ ભરવાનું હોય છે.',
        'પાકતી મુદતે વીમા રકમ અને જાહેર થયેલાં બોનસ મળે છે. વચ્ચે કોઈ રકમ મળતી નથી.',
      ],
      audience: 'જેમને ભણતરનો ખર્ચ વધે કે નિવૃત્તિ આવે તે પહેલાં પ્રીમિયમ પૂરાં કરવાં છે.',
      caution: 'હપ્તા ઓછા છે, તેથી દરેક હપ્તો મોટો છે. ભવિષ્યનાં બોનસની ગેરંટી નથી.',
    },
  },
];
