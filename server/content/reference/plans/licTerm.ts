import type { LicPlanDefinition } from './definition.js';

export const LIC_TERM_PLANS: LicPlanDefinition[] = [
  {
    planNumber: '875',
    uin: '512N355V02',
    planType: 'term',
    en: {
      title: 'Yuva Term',
      summary: 'Large life cover for young earners.',
      entryAge: '18–45 years',
      term: 'From 15 years',
      minimumSumAssured: '₹50 lakh',
      features: [
        'The death benefit is paid if the life assured dies during the term.',
        'Cover is level or increasing, as chosen at the start.',
      ],
      audience: 'A young earner with dependants, or expecting them.',
      caution:
        'Nothing is paid at maturity. Tobacco use and health history must be declared in full.',
    },
    hi: {
      title: 'युवा टर्म',
      summary: 'कमाई शुरू करने वाले युवाओं के लिए बड़ा जीवन बीमा।',
      entryAge: '18–45 वर्ष',
      term: '15 वर्ष से',
      minimumSumAssured: '₹50 लाख',
      features: [
        'अवधि के दौरान मृत्यु होने पर मृत्यु लाभ मिलता है।',
        'शुरू में स्थिर या बढ़ता हुआ कवर चुना जाता है।',
      ],
      audience: 'जिन युवाओं पर परिवार निर्भर है या आगे होगा।',
      caution:
        'मैच्योरिटी पर कुछ नहीं मिलता। तंबाकू की आदत और बीमारियों की पूरी जानकारी देना ज़रूरी है।',
    },
    gu: {
      title: 'યુવા ટર્મ',
      summary: 'કમાતા યુવાનો માટે મોટો જીવન વીમો.',
      entryAge: '18–45 વર્ષ',
      term: '15 વર્ષથી',
      minimumSumAssured: '₹50 લાખ',
      features: [
        'મુદત દરમિયાન વીમેદારનું મૃત્યુ થાય તો મૃત્યુ લાભ મળે છે.',
        'શરૂઆતમાં સ્થિર કે વધતું કવર પસંદ કરવાનું હોય છે.',
      ],
      audience: 'જે યુવાનો પર પરિવાર નિર્ભર છે અથવા આગળ જતાં થશે.',
      caution:
        'પાકતી મુદતે કંઈ મળતું નથી. તમાકુની ટેવ અને બીમારીઓની પૂરી માહિતી આપવી જરૂરી છે.',
    },
  },
  {
    planNumber: '877',
    uin: '512N357V01',
    planType: 'term',
    en: {
      title: 'Yuva Credit Life',
      summary:
        'Life cover that follows a loan, so that the family does not inherit it.',
      entryAge: '18–45 years',
      term: '5–30 years',
      minimumSumAssured: '₹50 lakh',
      features: [
        'Cover decreases over the term, on a schedule fixed at the start.',
        'Premiums are paid once or for a limited period.',
      ],
      audience: 'A borrower with a home loan or another large loan.',
      caution:
        'If the loan’s rate rises or an EMI is missed, the balance can exceed the cover. Nothing is paid at maturity.',
    },
    hi: {
      title: 'युवा क्रेडिट लाइफ़',
      summary: 'लोन के हिसाब से बीमा, ताकि कर्ज़ परिवार पर न आए।',
      entryAge: '18–45 वर्ष',
      term: '5–30 वर्ष',
      minimumSumAssured: '₹50 लाख',
      features: [
        'शुरू में तय तालिका के अनुसार कवर घटता जाता है।',
        'प्रीमियम एक बार या सीमित समय तक भरना होता है।',
      ],
      audience: 'होम लोन या कोई और बड़ा लोन लेने वाले।',
      caution:
        'ब्याज बढ़ने या EMI छूटने पर बकाया लोन कवर से अधिक हो सकता है। मैच्योरिटी पर कुछ नहीं मिलता।',
    },
    gu: {
      title: 'યુવા ક્રેડિટ લાઇફ',
      summary: 'લોન પ્રમાણેનો જીવન વીમો, જેથી દેવું પરિવાર પર ન આવે.',
      entryAge: '18–45 વર્ષ',
      term: '5–30 વર્ષ',
      minimumSumAssured: '₹50 લાખ',
      features: [
        'શરૂઆતમાં નક્કી થયેલા કોષ્ટક મુજબ કવર ઘટતું જાય છે.',
        'પ્રીમિયમ એક વાર અથવા મર્યાદિત સમય સુધી ભરવાનું હોય છે.',
      ],
      audience: 'હોમ લોન કે બીજી કોઈ મોટી લોન લેનારા.',
      caution:
        'વ્યાજ વધે કે EMI ચૂકી જવાય તો બાકી લોન કવર કરતાં વધી શકે છે. પાકતી મુદતે કંઈ મળતું નથી.',
    },
  },
  {
    planNumber: '955',
    uin: '512N350V02',
    planType: 'term',
    en: {
      title: 'New Jeevan Amar',
      summary:
        'Pure life cover, level or increasing, for a wide range of ages.',
      entryAge: '18–65 years',
      term: '10–40 years',
      minimumSumAssured: '₹25 lakh',
      features: [
        'Premiums are regular, limited or single.',
        'An accident benefit rider can be added.',
      ],
      audience:
        'A main earner who needs to replace their income for the family.',
      caution:
        'Nothing is paid at maturity. The final premium depends on underwriting.',
    },
    hi: {
      title: 'न्यू जीवन अमर',
      summary: 'शुद्ध जीवन बीमा, स्थिर या बढ़ते कवर के साथ।',
      entryAge: '18–65 वर्ष',
      term: '10–40 वर्ष',
      minimumSumAssured: '₹25 लाख',
      features: [
        'प्रीमियम नियमित, सीमित अवधि या एकमुश्त भर सकते हैं।',
        'दुर्घटना लाभ राइडर जोड़ा जा सकता है।',
      ],
      audience: 'घर के मुख्य कमाने वाले, जिनकी आय पर परिवार चलता है।',
      caution:
        'मैच्योरिटी पर कुछ नहीं मिलता। अंतिम प्रीमियम अंडरराइटिंग के बाद तय होता है।',
    },
    gu: {
      title: 'ન્યૂ જીવન અમર',
      summary: 'વિવિધ ઉંમરના લોકો માટે શુદ્ધ જીવન વીમો, સ્થિર કે વધતા કવર સાથે.',
      entryAge: '18–65 વર્ષ',
      term: '10–40 વર્ષ',
      minimumSumAssured: '₹25 લાખ',
      features: [
        'પ્રીમિયમ નિયમિત, મર્યાદિત સમય સુધી કે એક જ વાર ભરી શકાય છે.',
        'અકસ્માત લાભનું રાઇડર ઉમેરી શકાય છે.',
      ],
      audience: 'ઘરના મુખ્ય કમાનાર, જેમની આવક પર પરિવાર ચાલે છે.',
      caution: 'પાકતી મુદતે કંઈ મળતું નથી. અંતિમ પ્રીમિયમ અન્ડરરાઇટિંગ પછી નક્કી થાય છે.',
    },
  },
  {
    planNumber: '859',
    uin: '512N341V01',
    planType: 'term',
    en: {
      title: 'Saral Jeevan Bima',
      summary: 'Simple term cover that starts from a small sum assured.',
      entryAge: '18–65 years',
      term: '5–40 years',
      minimumSumAssured: '₹5 lakh',
      features: [
        'A standard term product, with the same main features at every insurer.',
        'Premiums are regular, limited or single.',
      ],
      audience:
        'A client whose income or budget does not reach the minimum of other term plans.',
      caution:
        'Only accidental death is covered in the initial waiting period. Nothing is paid at maturity.',
    },
    hi: {
      title: 'सरल जीवन बीमा',
      summary: 'छोटी बीमा राशि से शुरू होने वाला आसान टर्म बीमा।',
      entryAge: '18–65 वर्ष',
      term: '5–40 वर्ष',
      minimumSumAssured: '₹5 लाख',
      features: [
        'यह मानक टर्म प्लान है; मुख्य शर्तें हर कंपनी में एक जैसी हैं।',
        'प्रीमियम नियमित, सीमित अवधि या एकमुश्त भर सकते हैं।',
      ],
      audience: 'जिनकी आय या बजट दूसरे टर्म प्लान की न्यूनतम सीमा तक नहीं पहुँचता।',
      caution:
        'शुरुआती प्रतीक्षा अवधि में केवल दुर्घटना से मृत्यु कवर होती है। मैच्योरिटी पर कुछ नहीं मिलता।',
    },
    gu: {
      title: 'સરલ જીવન બીમા',
      summary: 'નાની વીમા રકમથી શરૂ થતો સરળ ટર્મ વીમો.',
      entryAge: '18–65 વર્ષ',
      term: '5–40 વર્ષ',
      minimumSumAssured: '₹5 લાખ',
      features: [
        'આ પ્રમાણભૂત ટર્મ પ્લાન છે; મુખ્ય શરતો દરેક કંપનીમાં સરખી છે.',
        'પ્રીમિયમ નિયમિત, મર્યાદિત સમય સુધી કે એક જ વાર ભરી શકાય છે.',
      ],
      audience: 'જેમની આવક કે બજેટ બીજા ટર્મ પ્લાનની લઘુતમ મર્યાદા સુધી પહોંચતું નથી.',
      caution:
        'શરૂઆતના વેઇટિંગ પિરિયડમાં ફક્ત અકસ્માતથી થયેલું મૃત્યુ કવર થાય છે. પાકતી મુદતે કંઈ મળતું નથી.',
    },
  },
  {
    planNumber: '887',
    uin: '512N360V01',
    planType: 'term',
    en: {
      title: 'Bima Kavach',
      summary: 'High-value term cover that can run to age 100.',
      entryAge: '18–65 years',
      term: '10–82 years',
      minimumSumAssured: '₹2 crore',
      features: [
        'Cover is level or increasing.',
        'Under a life-stage option, eligible clients can raise cover on marriage and on a child’s birth.',
      ],
      audience:
        'A professional or business owner with a high income and large liabilities.',
      caution:
        'Expect income documents and medical tests. Nothing is paid at maturity.',
    },
    hi: {
      title: 'बीमा कवच',
      summary: 'बड़ी राशि का टर्म बीमा, 100 वर्ष की आयु तक के विकल्प के साथ।',
      entryAge: '18–65 वर्ष',
      term: '10–82 वर्ष',
      minimumSumAssured: '₹2 करोड़',
      features: [
        'कवर स्थिर या बढ़ता हुआ चुन सकते हैं।',
        'लाइफ़ स्टेज विकल्प में पात्र ग्राहक शादी और बच्चे के जन्म पर कवर बढ़ा सकते हैं।',
      ],
      audience: 'ऊँची आय और बड़ी देनदारियों वाले पेशेवर या कारोबारी।',
      caution:
        'आय के कागज़ और मेडिकल जाँच के लिए तैयार रहें। मैच्योरिटी पर कुछ नहीं मिलता।',
    },
    gu: {
      title: 'બીમા કવચ',
      summary: 'મોટી રકમનો ટર્મ વીમો, જે 100 વર્ષની ઉંમર સુધી ચાલી શકે છે.',
      entryAge: '18–65 વર્ષ',
      term: '10–82 વર્ષ',
      minimumSumAssured: '₹2 કરોડ',
      features: [
        'કવર સ્થિર કે વધતું પસંદ કરી શકાય છે.',
        'લાઇફ સ્ટેજ વિકલ્પમાં પાત્ર ગ્રાહકો લગ્ન અને બાળકના જન્મ વખતે કવર વધારી શકે છે.',
      ],
      audience: 'ઊંચી આવક અને મોટી જવાબદારીઓ ધરાવતા વ્યાવસાયિકો કે વેપારીઓ.',
      caution: 'આવકના પુરાવા અને મેડિકલ તપાસ માટે તૈયાર રહો. પાકતી મુદતે કંઈ મળતું નથી.',
    },
  },
  {
    planNumber: '894',
    uin: '512N368V01',
    planType: 'term',
    en: {
      title: 'Jeevan Raksha',
      summary: 'Straightforward life cover for a modest budget.',
      entryAge: '18–45 years',
      term: '15–42 years',
      minimumSumAssured: '₹5 lakh',
      features: [
        'A fixed death benefit is paid on death during the term.',
        'Premiums are regular, limited or single.',
      ],
      audience: 'A family buying its first protection.',
      caution: 'Nothing is paid at maturity. Review the cover as income grows.',
    },
    hi: {
      title: 'जीवन रक्षा',
      summary: 'छोटे बजट में सीधा-सादा जीवन बीमा।',
      entryAge: '18–45 वर्ष',
      term: '15–42 वर्ष',
      minimumSumAssured: '₹5 लाख',
      features: [
        'अवधि के दौरान मृत्यु होने पर तय राशि मिलती है।',
        'प्रीमियम नियमित, सीमित अवधि या एकमुश्त भर सकते हैं।',
      ],
      audience: 'पहली बार सुरक्षा लेने वाले परिवार।',
      caution: 'मैच्योरिटी पर कुछ नहीं मिलता। आय बढ़ने पर कवर दोबारा जाँचें।',
    },
    gu: {
      title: 'જીવન રક્ષા',
      summary: 'નાના બજેટમાં સીધોસાદો જીવન વીમો.',
      entryAge: '18–45 વર્ષ',
      term: '15–42 વર્ષ',
      minimumSumAssured: '₹5 લાખ',
      features: [
        'મુદત દરમિયાન મૃત્યુ થાય તો નક્કી રકમ મળે છે.',
        'પ્રીમિયમ નિયમિત, મર્યાદિત સમય સુધી કે એક જ વાર ભરી શકાય છે.',
      ],
      audience: 'પહેલી વાર સુરક્ષા લેતા પરિવારો.',
      caution: 'પાકતી મુદતે કંઈ મળતું નથી. આવક વધે તેમ કવર ફરી તપાસો.',
    },
  },
];
