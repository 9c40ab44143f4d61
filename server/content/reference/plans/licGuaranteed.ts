import type { LicPlanDefinition } from './definition.js';

export const LIC_GUARANTEED_PLANS: LicPlanDefinition[] = [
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
    gu: {
      title: 'નવ જીવન શ્રી',
      summary: 'મર્યાદિત સમયની બચત, જીવન વીમા અને ગેરંટીડ એડિશન સાથે.',
      entryAge: '30 દિવસ–60 વર્ષ',
      term: '10–20 વર્ષ',
      minimumSumAssured: '₹5 લાખ',
      features: [
        'પાકતી મુદતે વીમા રકમ અને જમા થયેલાં ગેરંટીડ એડિશન મળે છે.',
        'મૃત્યુ કવરના બે વિકલ્પમાંથી એક શરૂઆતમાં પસંદ કરવાનો હોય છે, જે પછી બદલાતો નથી.',
      ],
      audience: 'જેમને વધતા-ઘટતા બોનસને બદલે નક્કી પાકતી રકમ પસંદ છે.',
      caution:
        'એડિશન વીમા રકમ પર નહીં, પ્રીમિયમ પર ગણાય છે અને તે માટે પ્રીમિયમ સમયસર ભરવું જરૂરી છે.',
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
    gu: {
      title: 'બીમા લક્ષ્મી',
      summary: 'મહિલાઓ માટે બચત પ્લાન, વચ્ચે-વચ્ચે મળતી રકમ સાથે.',
      entryAge: '18–50 વર્ષ',
      term: '25 વર્ષ',
      minimumSumAssured: '₹2 લાખ',
      features: [
        'શરૂઆતમાં પસંદ કરેલા વિકલ્પ મુજબ પ્રીમિયમ પૂરાં થાય ત્યારે, દર બે વર્ષે કે દર ચાર વર્ષે રકમ મળે છે.',
        'પાકતી મુદતે વીમા રકમ અને જમા થયેલાં ગેરંટીડ એડિશન મળે છે.',
      ],
      audience: 'પોતાના નામે લાંબા ગાળાની બચત અને વીમો ઇચ્છતી મહિલાઓ.',
      caution: 'મુદત 25 વર્ષ નક્કી છે અને ચુકવણીનો વિકલ્પ પછી બદલાતો નથી.',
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
    gu: {
      title: 'ન્યૂ જીવન સાથી, સિંગલ પ્રીમિયમ',
      summary: 'પતિ-પત્ની માટે એક ચુકવણી, એક પોલિસી.',
      entryAge: '18–60 વર્ષ',
      term: '10, 15, 20 કે 25 વર્ષ',
      minimumSumAssured: '₹3 લાખ',
      features: [
        'એક જ સંયુક્ત પોલિસીમાં પતિ અને પત્ની બંનેનો વીમો હોય છે.',
        'મૃત્યુ લાભના બે વિકલ્પ છે. વધુ કવરવાળા વિકલ્પમાં મહત્તમ પ્રવેશ ઉંમર અને મુદત ઓછી છે.',
      ],
      audience: 'સહિયારા લક્ષ્ય માટે એકસામટી રકમ અલગ મૂકતું દંપતી.',
      caution:
        'પહેલા મૃત્યુ વખતે, બીજા મૃત્યુ વખતે અને પાકતી મુદતે શું મળશે તે સમજાવો. રકમ પર ટેક્સ લાગી શકે છે.',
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
    gu: {
      title: 'ન્યૂ બીમા જ્યોતિ',
      summary: 'જીવન વીમો, અને પાકતી રકમ શરૂઆતથી જ નક્કી.',
      entryAge: '30 દિવસ–60 વર્ષ',
      term: '15–20 વર્ષ',
      minimumSumAssured: '₹1.25 લાખ',
      features: [
        'ગેરંટીડ એડિશન આખી મુદત સુધી ઉમેરાય છે, પ્રીમિયમ પૂરાં થયા પછી પણ.',
        'તે પાકતી મુદતે વીમા રકમ સાથે મળે છે.',
      ],
      audience: 'નાના બજેટમાં જોખમ ટાળીને બચત કરનારા.',
      caution:
        'એડિશન ભરેલા પ્રીમિયમ પર ગણાય છે. તેના દરને વળતર તરીકે ન કહો, બેનિફિટ ઇલસ્ટ્રેશન બતાવો.',
    },
  },
];
